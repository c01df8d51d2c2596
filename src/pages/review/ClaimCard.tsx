import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { BaseInput } from '../../components/form/BaseInput';
import { FieldError } from '../../components/form/FieldError';
import { findById } from '../../domain/catalog/Catalog';
import { FULL_PERCENTAGE, getClaimPercentage } from '../../domain/receipt/claimedAmount';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';
import { useAmountInput } from './useAmountInput';
import type { ReviewForm } from './useReviewForm';

/** A longer amount takes a row of its own, so that none of its digits is cut off. */
const MAX_INLINE_AMOUNT_LENGTH = 8;

function ClaimModeControl({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatPercentage } = useLocalization();
  const { claimMode, categoryId } = form.values;
  const percentage = getClaimPercentage(categoryId, form.claimRules);
  // Without a rule there is nothing to choose between, only a typed amount to reset.
  if (percentage === FULL_PERCENTAGE) {
    return (
      claimMode === 'typed' && (
        <TextButton
          icon={Refresh}
          label={t('receipts.review.claimFullAmount')}
          onPress={() => form.changeValues({ claimMode: 'rule' })}
        />
      )
    );
  }
  return (
    <ChipGroup label={t('receipts.review.claimMode')}>
      <Chip
        label={t('receipts.review.categoryRule', {
          category: findById(form.claimRules.categories, categoryId)?.name,
          percentage: formatPercentage(percentage),
        })}
        isSelected={claimMode === 'rule'}
        onPress={() => form.changeValues({ claimMode: 'rule' })}
      />
      <Chip
        label={t('receipts.review.fullAmount')}
        isSelected={claimMode === 'full'}
        onPress={() => form.changeValues({ claimMode: 'full' })}
      />
    </ChipGroup>
  );
}

export function ClaimCard({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatAmount } = useLocalization();
  const styles = useStyles();
  const { claimedText, invoiceCurrency } = form.values;
  const claimCurrency = form.claimRules.ratePeriod.currency;
  const isForeign = invoiceCurrency !== claimCurrency;
  const error = form.getError('claimedText');
  const amountInput = useAmountInput(claimCurrency, {
    value: claimedText,
    onChangeText: (text) => form.changeValues({ claimMode: 'typed', claimedText: text }),
    onBlur: () => form.touchField('claimedText'),
  });
  return (
    <Card style={styles.card}>
      <Row isWrapping>
        <AppText aria-hidden variant="bodyStrong" style={styles.label}>
          {t('receipts.review.claimedAmount')}
        </AppText>
        <BaseInput
          {...amountInput}
          aria-label={t('receipts.review.claimedAmount')}
          placeholder={formatAmount(0, claimCurrency)}
          variant="figure"
          isNumeric
          readOnly={form.isReadOnly}
          style={[
            styles.input,
            amountInput.value.length > MAX_INLINE_AMOUNT_LENGTH && styles.wideInput,
            form.isReadOnly && styles.readOnlyInput,
            error !== undefined && styles.invalidInput,
          ]}
        />
      </Row>
      <FieldError message={error} />
      {!form.isReadOnly && !isForeign && <ClaimModeControl form={form} />}
      {!form.isReadOnly && isForeign && (
        <AppText variant="caption" tone="neutral">
          {t('receipts.review.foreignInvoice', { invoiceCurrency, claimCurrency })}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 6, paddingVertical: 13 },
  label: { flexGrow: 1, flexBasis: 110 },
  input: {
    width: 144,
    minHeight: 46,
    paddingHorizontal: 6,
    textAlign: 'center',
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: RADIUS.input,
  },
  wideInput: { width: '100%' },
  readOnlyInput: { borderColor: colors.divider },
  invalidInput: { borderColor: colors.tones.danger.foreground },
}));
