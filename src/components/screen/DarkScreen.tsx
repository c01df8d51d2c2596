import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import { ColorSchemeContext } from '../../theme/useTheme';
import { Column } from '../Stack';
import type { ScreenChromeProps } from './ScreenFrame';
import { useBottomOffset } from './useBottomOffset';

interface DarkScreenProps extends ScreenChromeProps {
  /** Fills the whole screen, behind the header and the footer. */
  background?: ReactNode;
  children: ReactNode;
}

/** The frame of the scanner and the photo viewer, which are dark in both colour schemes. */
export function DarkScreen({ background, header, footer, children }: DarkScreenProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomOffset();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        {background}
        <View style={[styles.controls, { paddingTop }]}>{header}</View>
        <Column isFlexible>{children}</Column>
        <View style={[styles.controls, { paddingBottom }]}>{footer}</View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: PALETTES.dark.background },
  controls: { zIndex: 1, paddingHorizontal: SPACING.gutter },
});
