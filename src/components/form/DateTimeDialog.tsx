import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';

interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  /** Called once: with the chosen value, or with `null` when the user cancels. */
  onResult: (value: Date | null) => void;
}

/** Shows the system's date or time picker while it is mounted. */
export function DateTimeDialog({
  title,
  mode,
  initialValue,
  onResult,
}: DateTimeDialogProps): ReactNode {
  const { t, locale } = useLocalization();
  const { colors, colorScheme } = useTheme();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const handleDismiss = (): void => onResult(null);
  const pickerProps = {
    mode,
    value,
    locale,
    colorScheme,
    accessibilityLabel: title,
    accentColor: colors.primary,
    onDismiss: handleDismiss,
  };

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={onResult} />;
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={handleDismiss}
      footer={
        <Button
          label={t('common.actions.done')}
          variant="primary"
          onPress={() => onResult(value)}
        />
      }
    >
      <Picker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
