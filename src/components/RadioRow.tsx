import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { ListRow, type RowLabelProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...labelProps }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const indicator = isSelected ? (
    <TickCircle size={24} color={colors.brand} variant="Bold" />
  ) : (
    <View style={styles.circle} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow {...labelProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 20,
    height: 20,
    margin: 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.round,
  },
}));
