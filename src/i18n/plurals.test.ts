import '../../test/support/removeApisMissingInHermes';
import { i18n } from './i18n';

it.each([
  ['ru', ['1 день', '2 дня', '5 дней', '21 день']],
  ['uk', ['1 день', '2 дні', '5 днів', '21 день']],
  ['ro', ['1 zi', '2 zile', '5 zile', '21 de zile']],
])('counts days in %s without a native Intl.PluralRules', (language, expected) => {
  const t = i18n.getFixedT(language);

  expect([1, 2, 5, 21].map((count) => t('month.fill.dayCount', { count }))).toEqual(expected);
});
