import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/form/TextField';
import { useLocalization } from '../../hooks/useLocalization';
import { CategoryChoice } from './CategoryChoice';
import { ReceiptDateField } from './ReceiptDateField';
import { SuggestionMark } from './SuggestionMark';
import { useAmountInput } from './useAmountInput';
import type { ReviewForm } from './useReviewForm';

export function InvoiceCard({ form }: { form: ReviewForm }): ReactNode {
  const { t, formatAmount } = useLocalization();
  const { merchant, invoiceText, invoiceCurrency } = form.values;
  const isForeign = invoiceCurrency !== form.claimRules.ratePeriod.currency;
  const pendingPlaceholder = form.isRecognizing ? t('receipts.status.pending') : null;
  const amountInput = useAmountInput(invoiceCurrency, {
    value: invoiceText,
    onChangeText: (text) => form.changeValues({ invoiceText: text }),
    onBlur: () => form.touchField('invoiceText'),
  });
  return (
    <Card>
      <TextField
        label={t('receipts.review.merchant')}
        value={merchant}
        placeholder={pendingPlaceholder ?? t('receipts.review.merchantPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        readOnly={form.isReadOnly}
        error={form.getError('merchant')}
        accessory={form.isSuggested('merchant') && <SuggestionMark />}
        onChangeText={(text) => form.changeValues({ merchant: text })}
        onBlur={() => form.touchField('merchant')}
      />
      <Row align="flex-start" isWrapping>
        <View style={styles.halfField}>
          <ReceiptDateField form={form} />
        </View>
        <View style={styles.halfField}>
          <TextField
            {...amountInput}
            label={
              isForeign
                ? t('receipts.review.foreignAmount', { currency: invoiceCurrency })
                : t('receipts.review.invoiceAmount')
            }
            placeholder={pendingPlaceholder ?? formatAmount(0, invoiceCurrency)}
            isNumeric
            readOnly={form.isReadOnly}
            error={form.getError('invoiceText')}
            accessory={form.isSuggested('invoiceText') && <SuggestionMark />}
          />
        </View>
      </Row>
      <CategoryChoice form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({ halfField: { flexGrow: 1, flexBasis: 136, minWidth: 0 } });
