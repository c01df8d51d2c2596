import ArrowDown2 from 'iconsax-react-nativejs/dist/cjs/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/cjs/ArrowUp2';
import HamburgerMenu from 'iconsax-react-nativejs/dist/cjs/HamburgerMenu';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useLocalization } from '../../../hooks/useLocalization';
import { SIZE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import type { CatalogListItem } from './CatalogListItem';

interface ReorderRowProps {
  item: CatalogListItem;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function ReorderRow({
  item: { name },
  isFirst,
  isLast,
  onMove,
}: ReorderRowProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <Card role="group" aria-label={name} style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <HamburgerMenu size={20} color={colors.secondaryText} />
      </Sortable.Handle>
      <AppText variant="bodyStrong" isFlexible>
        {name}
      </AppText>
      <IconButton
        icon={ArrowUp2}
        label={t('catalog.reorder.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown2}
        label={t('catalog.reorder.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 8 },
  handle: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
