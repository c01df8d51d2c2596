import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Column, Row } from '../../components/Stack';
import { FieldError } from '../../components/form/FieldError';
import type { NamedCategory } from '../../domain/catalog/Category';
import { useLocalization } from '../../hooks/useLocalization';
import { getCategoryIcon } from '../receipts/getCategoryIcon';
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

/** A hidden category remains an option for the receipt that has it. */
function listCategoryOptions({ receipt, claimRules, isReadOnly }: ReviewForm): NamedCategory[] {
  return claimRules.categories.filter(
    ({ id, kind, archived }) =>
      id === receipt.categoryId || (kind === 'expense' && !archived && !isReadOnly),
  );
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
  return <ChipGroup label={label}>{chips}</ChipGroup>;
}

export function CategoryChoice({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useLocalization();
  const noteKey = getSuggestionNoteKey(form);
  return (
    <Column gap={4}>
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
