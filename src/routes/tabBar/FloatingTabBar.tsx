import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBottomOffset } from '../../components/screen/useBottomOffset';
import type { TabParamList } from '../../navigation/TabParamList';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useSpringTransition } from '../../theme/useSpringTransition';
import { TabButton } from './TabButton';

/** The tabs in the bar. The remaining one, Settings, is the round button beside it. */
const BAR_TAB_COUNT = 4;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomOffset();
  const isRoundButtonSelected = state.index === BAR_TAB_COUNT;
  const transition = useSpringTransition();
  const indicatorPosition = { transform: [{ translateX: `${state.index * 100}%` as const }] };

  function openTab(name: keyof TabParamList): void {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      onPress={openTab}
    />
  ));

  return (
    <View role="tablist" style={[styles.container, { bottom }]}>
      <View style={[styles.surface, styles.bar]}>
        <View style={styles.buttons}>
          {!isRoundButtonSelected && (
            <Animated.View
              style={[styles.indicator, styles.slidingIndicator, transition, indicatorPosition]}
            />
          )}
          {buttons.slice(0, BAR_TAB_COUNT)}
        </View>
      </View>
      <View style={[styles.surface, styles.roundButton]}>
        <View style={styles.buttons}>
          {isRoundButtonSelected && <View style={[StyleSheet.absoluteFill, styles.indicator]} />}
          {buttons.slice(BAR_TAB_COUNT)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: 16,
  },
  surface: {
    height: SIZE.tabBar,
    padding: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  bar: { flex: 1 },
  roundButton: { width: SIZE.tabBar },
  buttons: { flex: 1, flexDirection: 'row' },
  indicator: { borderRadius: RADIUS.round, backgroundColor: colors.inverseHighlight },
  slidingIndicator: { position: 'absolute', width: `${100 / BAR_TAB_COUNT}%`, height: '100%' },
}));
