import { learnCorrectionRule } from './learnCorrectionRule';

const SUGGESTION = {
  merchant: 'Café du Marché',
  recognizedMerchant: 'Café du Marché',
  categoryId: 'meals',
};
const UNCORRECTED_INPUT = {
  suggestion: SUGGESTION,
  merchant: 'Café du Marché',
  categoryId: 'meals',
  rules: [],
  newRuleId: 'new-rule',
};
const RULE = {
  id: 'rule-1',
  merchantPattern: 'CAFE DU MARCHE',
  merchantFixed: 'Chez Paul',
  categoryId: 'meals',
  hits: 2,
};

describe('learnCorrectionRule', () => {
  it('learns nothing when the suggestion is confirmed unchanged', () => {
    expect(learnCorrectionRule(UNCORRECTED_INPUT)).toBeNull();
  });

  it('creates a rule from a corrected merchant', () => {
    expect(learnCorrectionRule({ ...UNCORRECTED_INPUT, merchant: ' Chez Paul ' })).toEqual({
      ...RULE,
      id: 'new-rule',
      hits: 1,
    });
  });

  it('creates a rule from a corrected category', () => {
    const rule = learnCorrectionRule({ ...UNCORRECTED_INPUT, categoryId: 'travel' });

    expect(rule).toMatchObject({ id: 'new-rule', categoryId: 'travel' });
  });

  it('counts a hit when the values of a rule are confirmed', () => {
    const rule = learnCorrectionRule({
      ...UNCORRECTED_INPUT,
      merchant: 'Chez Paul',
      rules: [RULE],
    });

    expect(rule).toEqual({ ...RULE, hits: 3 });
  });

  it('updates the rule when its merchant is corrected again', () => {
    const rule = learnCorrectionRule({ ...UNCORRECTED_INPUT, merchant: 'Paul', rules: [RULE] });

    expect(rule).toMatchObject({ id: 'rule-1', merchantFixed: 'Paul' });
  });

  it('creates a separate rule when an approximate match is renamed', () => {
    const suggestion = {
      ...SUGGESTION,
      merchant: 'Chez Paul',
      recognizedMerchant: 'Café du Marcha',
    };

    const rule = learnCorrectionRule({
      ...UNCORRECTED_INPUT,
      suggestion,
      merchant: 'Marcha',
      rules: [RULE],
    });

    expect(rule).toMatchObject({ id: 'new-rule', merchantPattern: 'CAFE DU MARCHA' });
  });

  it.each([
    ['no suggestion', { suggestion: null }],
    ['no recognised merchant', { suggestion: { ...SUGGESTION, recognizedMerchant: null } }],
    ['recognised punctuation', { suggestion: { ...SUGGESTION, recognizedMerchant: '* *' } }],
    ['a blank confirmed merchant', { merchant: ' ' }],
  ])('learns nothing from %s', (_, overrides) => {
    expect(
      learnCorrectionRule({ ...UNCORRECTED_INPUT, categoryId: 'travel', ...overrides }),
    ).toBeNull();
  });
});
