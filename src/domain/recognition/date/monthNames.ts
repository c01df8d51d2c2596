import type { Language } from '../../preferences/Language';
import { foldText } from '../text/foldText';

/** Russian and Ukrainian dates use the genitive. */
const MONTH_NAMES: Record<Language, string> = {
  en: 'january february march april may june july august september october november december',
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  de: 'januar februar märz april mai juni juli august september oktober november dezember',
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  pt: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  ro: `ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie
    decembrie`,
  ru: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  uk: 'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
  bg: 'януари февруари март април май юни юли август септември октомври ноември декември',
};
const MONTHS_PER_YEAR = 12;
const FOLDED_MONTH_NAMES = Object.values(MONTH_NAMES).flatMap((names) =>
  foldText(names).split(/\s+/),
);

/** Returns the month, from 1 to 12, that `foldedWord` names or abbreviates. */
export function findMonthNumber(foldedWord: string): number | null {
  const nameIndex = FOLDED_MONTH_NAMES.findIndex((name) => name.startsWith(foldedWord));
  return nameIndex < 0 ? null : (nameIndex % MONTHS_PER_YEAR) + 1;
}
