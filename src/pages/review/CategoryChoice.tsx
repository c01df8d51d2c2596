import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Column, Row } from '../../components/Stack';
import { FieldError } from '../../components/form/FieldError';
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

export function CategoryChoice({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useLocalization();
  const noteKey = getSuggestionNoteKey(form);
  const categories = form.claimRules.categories.filter(({ id, kind, archived }) => {
    const isSelectable = kind === 'expense' && !archived && !form.isReadOnly;
    return isSelectable || id === form.receipt.categoryId;
  });
  return (
    <Column gap={4}>
      <ChipGroup label={t('receipts.review.category')}>
        {categories.map(({ id, name }) => {
          const isSelected = id === form.values.categoryId;
          return (
            <Chip
              key={id}
              label={name}
              icon={isSelected ? getCategoryIcon(id) : undefined}
              isSelected={isSelected}
              isDisabled={form.isReadOnly}
              onPress={() => form.changeValues({ categoryId: id })}
            />
          );
        })}
      </ChipGroup>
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
