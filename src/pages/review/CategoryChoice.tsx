import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ChipStrip } from '../../components/ChipStrip';
import { Column, Row } from '../../components/Stack';
import { FieldError } from '../../components/form/FieldError';
import { getCategoryIcon } from '../../components/receipt/getCategoryIcon';
import type { NamedCategory } from '../../domain/catalog/Category';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { SuggestionMark } from './SuggestionMark';
import type { ReviewForm } from './useReviewForm';

/** Returns the note that says where the suggested category, or a learned merchant, comes from. */
function getSuggestionNoteKey({ receipt, values, isSuggested }: ReviewForm): ParseKeys | null {
  const learnedFields = receipt.suggested?.learnedFields ?? [];
  const isMerchantLearned =
    isSuggested('merchant') &&
    learnedFields.includes('merchant') &&
    values.merchant !== receipt.suggested?.recognizedMerchant;
  if (!isSuggested('categoryId')) {
    return isMerchantLearned ? 'receipts.review.learnedMerchant' : null;
  }
  if (!learnedFields.includes('categoryId')) {
    return 'receipts.review.suggestedCategory';
  }
  return isMerchantLearned ? 'receipts.review.learnedBoth' : 'receipts.review.learnedCategory';
}

/** The stored category comes first, so that it is visible without scrolling. */
function listCategoryOptions({ receipt, claimRules, isReadOnly }: ReviewForm): NamedCategory[] {
  const storedCategories = claimRules.categories.filter(({ id }) => id === receipt.categoryId);
  const otherCategories = claimRules.categories.filter(
    ({ id, kind, archived }) => kind === 'expense' && !archived && id !== receipt.categoryId,
  );
  return isReadOnly ? storedCategories : [...storedCategories, ...otherCategories];
}

function CategoryChips({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useLocalization();
  const label = t('receipts.review.category');
  const chips = listCategoryOptions(form).map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      icon={id === form.values.categoryId ? getCategoryIcon(id) : undefined}
      isSelected={id === form.values.categoryId}
      isDisabled={form.isReadOnly}
      onPress={() => form.changeValues({ categoryId: id })}
    />
  ));
  // Without a suggestion the user has to choose, so every option is visible.
  if (form.receipt.categoryId === null && !form.isRecognizing) {
    return <ChipGroup label={label}>{chips}</ChipGroup>;
  }
  return (
    <ChipStrip label={label} parentPadding={SPACING.cardPadding}>
      {chips}
    </ChipStrip>
  );
}

export function CategoryChoice({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useLocalization();
  const noteKey = getSuggestionNoteKey(form);
  return (
    <Column gap={7}>
      <CategoryChips form={form} />
      <FieldError message={form.getError('categoryId')} />
      {noteKey && (
        <Row gap={6}>
          <SuggestionMark />
          <AppText variant="caption" tone="neutral" isFlexible>
            {t(noteKey)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
