import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Minus from 'iconsax-react-nativejs/dist/cjs/Minus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { HOURS_FORMAT, parseHoursInput } from '../../domain/input/parseHoursInput';
import { HOURS_STEP, MAX_HOURS_PER_DAY } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';
import { describeInputError } from '../../i18n/describeInputError';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SIZE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Row } from '../Stack';
import { BaseInput } from './BaseInput';
import { FieldError } from './FieldError';
import { StepButton } from './StepButton';

interface HoursStepperProps {
  name: string;
  color: string;
  /** The hours as typed. Empty text means zero. */
  text: string;
  onChangeText: (text: string) => void;
  isReadOnly?: boolean;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One category's hours, stepped by quarter hours or typed. It shows its own input error. */
export function HoursStepper({
  name,
  color,
  text,
  onChangeText,
  isReadOnly,
}: HoursStepperProps): ReactNode {
  const localization = useLocalization();
  const { t, formatHours, formatPlainNumber } = localization;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const result = parseHoursInput(text.trim() || '0');
  const hours = 'value' in result ? result.value : 0;
  const error =
    'errorCode' in result && !isFocused
      ? describeInputError(result.errorCode, HOURS_FORMAT, localization)
      : undefined;

  function stepHours(direction: number): void {
    const steppedHours = hours + direction * HOURS_STEP;
    if (steppedHours >= 0 && steppedHours <= MAX_HOURS_PER_DAY) {
      onChangeText(formatPlainNumber(steppedHours));
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    if ('value' in result && text !== formatPlainNumber(hours)) {
      onChangeText(formatPlainNumber(hours));
    }
  }

  return (
    <View>
      <Row gap={0} style={styles.row}>
        <Row
          isFlexible
          accessible
          // iOS makes a view adjustable for this role only, not for role="slider".
          accessibilityRole="adjustable"
          aria-label={name}
          aria-valuetext={formatHours(hours)}
          aria-disabled={isReadOnly}
          accessibilityActions={isReadOnly ? [] : ADJUST_ACTIONS}
          onAccessibilityAction={(event) =>
            stepHours(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <ColorDot color={color} />
          <AppText variant="bodyStrong" isFlexible>
            {name}
          </AppText>
        </Row>
        {!isReadOnly && (
          <StepButton
            icon={Minus}
            label={t('common.actions.decrease', { name })}
            isAtLimit={hours === 0}
            onStep={() => stepHours(-1)}
          />
        )}
        <BaseInput
          aria-label={t('common.hoursFor', { name })}
          variant="button"
          isNumeric
          readOnly={isReadOnly}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            isFocused && !isReadOnly && styles.focusedInput,
            error !== undefined && styles.invalidInput,
          ]}
        />
        {!isReadOnly && (
          <StepButton
            icon={Add}
            label={t('common.actions.increase', { name })}
            isAtLimit={hours === MAX_HOURS_PER_DAY}
            onStep={() => stepHours(1)}
          />
        )}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginRight: -3, paddingVertical: 2 },
  input: {
    width: 60,
    height: SIZE.touchTarget,
    textAlign: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.iconTile,
  },
  focusedInput: { borderColor: colors.brand },
  invalidInput: { borderColor: colors.tones.danger.foreground },
}));
