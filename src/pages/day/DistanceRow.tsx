import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { BaseInput } from '../../components/form/BaseInput';
import { FieldError } from '../../components/form/FieldError';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SIZE } from '../../theme/metrics';
import { findDistanceError, setDistanceText } from './dayEdit';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

export function DistanceRow(): ReactNode {
  const localization = useLocalization();
  const { t, formatPlainNumber } = localization;
  const styles = useStyles();
  const { isReadOnly } = useOpenDay();
  const { updateEdit } = useDayEdit();
  const [isFocused, setIsFocused] = useState(false);
  const text = useEditValue(
    ({ day, distanceText }) => distanceText ?? (day.km > 0 ? formatPlainNumber(day.km) : ''),
  );
  const error = useEditValue((edit) =>
    isFocused ? undefined : findDistanceError(edit, localization),
  );

  const field = (
    <Row
      gap={4}
      style={[
        styles.field,
        isReadOnly && styles.readOnly,
        isFocused && !isReadOnly && styles.focused,
        error !== undefined && styles.invalid,
      ]}
    >
      <BaseInput
        aria-label={t('day.distance')}
        isNumeric
        readOnly={isReadOnly}
        placeholder={formatPlainNumber(0)}
        value={text}
        onChangeText={(newText) => updateEdit((edit) => setDistanceText(edit, newText))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <AppText variant="bodyStrong">{t('common.units.kmSymbol')}</AppText>
    </Row>
  );
  return (
    <View>
      <ListRow icon={Car} title={t('day.distance')} trailing={field} />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    height: SIZE.touchTarget,
    marginVertical: -3,
    paddingRight: 12,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  readOnly: { backgroundColor: 'transparent' },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.tones.danger.foreground },
  input: { width: 64, height: SIZE.touchTarget, textAlign: 'right' },
}));
