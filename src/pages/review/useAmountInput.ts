import { useState } from 'react';
import { readAmount } from '../../components/form/readInputValues';
import type { CurrencyCode } from '../../domain/money/Cents';
import { useLocalization } from '../../hooks/useLocalization';

interface AmountInput {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Shows a valid amount with its currency, except while the user is typing it. */
export function useAmountInput(currency: CurrencyCode, input: AmountInput): AmountInput {
  const { formatAmount } = useLocalization();
  const [typedText, setTypedText] = useState<string | null>(null);
  const amount = readAmount(input.value);
  const formattedText = amount === null ? input.value : formatAmount(amount, currency);
  // The user edits the text shown, so a currency symbol that the parser rejects is left out.
  const showsFormattedText = input.value !== typedText && readAmount(formattedText) === amount;
  return {
    value: showsFormattedText ? formattedText : input.value,
    onChangeText(text) {
      setTypedText(text);
      input.onChangeText(text);
    },
    onBlur() {
      setTypedText(null);
      input.onBlur();
    },
  };
}
