import type { Icon } from 'iconsax-react-nativejs';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Receipt1 from 'iconsax-react-nativejs/dist/cjs/Receipt1';
import Setting2 from 'iconsax-react-nativejs/dist/cjs/Setting2';
import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/useLocalization';
import type { TabParamList } from '../../navigation/TabParamList';
import { useTheme } from '../../theme/useTheme';

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: (name: keyof TabParamList) => void;
}

const TAB_ICONS: Record<keyof TabParamList, Icon> = {
  Today: Sun1,
  Month: Calendar,
  Receipts: Receipt1,
  Preview: DocumentText,
  Settings: Setting2,
};

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const TabIcon = TAB_ICONS[name];
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? colors.inverseText : colors.inverseSecondaryText;
  return (
    // Like the system tab bar, the label keeps its size and iOS magnifies it on a long press.
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress(name)}
      style={styles.button}
    >
      <TabIcon size={23} color={color} variant={isSelected ? 'Bold' : 'Linear'} />
      {name !== 'Settings' && (
        <AppText variant="small" color={color} numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
