import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ButtonRow } from '../ButtonRow';
import { LoadingState } from '../LoadingState';
import { GradientBackground } from './GradientBackground';
import { useBottomOffset } from './useBottomOffset';

export interface ScreenChromeProps {
  header?: ReactNode;
  /** The buttons of the action row, which stays above the tab bar. */
  footer?: ReactNode;
}

export interface LoadableScreenProps extends ScreenChromeProps {
  /** Shows only the header, which renders in a fraction of the time of a scroll view or a list. */
  isLoading?: boolean;
  /** The content is still that of the previous month, so only the header takes touches. */
  isStale?: boolean;
}

interface ContentLayout {
  /** Centres the content and lets it scroll clear of the action row and the tab bar. */
  contentStyle: ViewStyle;
  /** The space to keep between a focused field and the keyboard. */
  keyboardOffset: number;
  /** Shows a line under the header once content has scrolled beneath it. */
  onScroll: ScrollViewProps['onScroll'];
}

interface ScreenFrameProps extends LoadableScreenProps {
  renderContent: (layout: ContentLayout) => ReactNode;
}

const FADE_HEIGHT = 22;
const FIELD_ERROR_HEIGHT = 56;
const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACING.gutter,
};

/** The background, header and action row that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  header,
  footer,
  isLoading,
  isStale,
  renderContent,
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [isScrolled, setIsScrolled] = useState(false);
  const [buttonRowHeight, setButtonRowHeight] = useState(SIZE.button);

  const paddingBottom = bottomOffset + (hasTabBar ? SIZE.tabBar + SPACING.gap : 0);
  const footerHeight = footer ? buttonRowHeight : 0;
  const contentStyle = {
    ...COLUMN_STYLE,
    paddingBottom: paddingBottom + footerHeight + FADE_HEIGHT,
  };
  const keyboardOffset = FIELD_ERROR_HEIGHT + (hasTabBar ? 0 : footerHeight + FADE_HEIGHT);

  return (
    <View style={[styles.screen, !hasTabBar && styles.opaque]}>
      {/* TabLayout draws the background of a tab. */}
      {!hasTabBar && <GradientBackground />}
      <View style={[COLUMN_STYLE, styles.header, { paddingTop: insets.top }]}>{header}</View>
      <View style={[styles.headerLine, isScrolled && styles.visibleHeaderLine]} />
      {isLoading ? (
        <LoadingState />
      ) : (
        renderContent({
          contentStyle,
          keyboardOffset,
          onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
        })
      )}
      {Boolean(footer) && !isLoading && (
        <KeyboardStickyView
          enabled={!hasTabBar}
          offset={{ opened: bottomOffset - SPACING.gap }}
          style={styles.footer}
        >
          <LinearGradient
            colors={[`${colors.footerBackdrop}00`, colors.footerBackdrop]}
            style={styles.fade}
          />
          <View style={[styles.footerBackdrop, { paddingBottom }]}>
            <View
              style={COLUMN_STYLE}
              onLayout={(event) =>
                setButtonRowHeight(Math.max(SIZE.button, event.nativeEvent.layout.height))
              }
            >
              <ButtonRow>{footer}</ButtonRow>
            </View>
          </View>
        </KeyboardStickyView>
      )}
      {isStale && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden' },
  opaque: { backgroundColor: colors.background },
  header: { zIndex: 1 },
  headerLine: { height: 1, marginTop: -1, opacity: 0.3 },
  visibleHeaderLine: { backgroundColor: colors.outline },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    right: 0,
    left: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  footerBackdrop: { backgroundColor: colors.footerBackdrop },
}));
