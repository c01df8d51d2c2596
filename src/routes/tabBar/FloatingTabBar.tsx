import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { useBottomOffset } from '../../components/screen/useBottomOffset';
import type { TabParamList } from '../../navigation/TabParamList';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING, SPRING, TIMING } from '../../theme/metrics';
import { TabButton } from './TabButton';

/** The tabs in the bar. The remaining one, Settings, is the round button beside it. */
const BAR_TAB_COUNT = 4;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomOffset();
  const isRoundButtonSelected = state.index === BAR_TAB_COUNT;
  const indicatorIndex = Math.min(state.index, BAR_TAB_COUNT - 1);
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRoundButtonSelected ? 0 : 1, TIMING),
    transform: [{ translateX: withSpring(`${indicatorIndex * 100}%` as const, SPRING) }],
  }));

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      onPress={() => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!event.defaultPrevented) {
          navigation.navigate(route.name);
        }
      }}
    />
  ));

  return (
    <View role="tablist" style={[styles.container, { bottom }]}>
      <View style={[styles.surface, styles.bar]}>
        <View style={styles.buttons}>
          <Animated.View style={[styles.indicator, styles.slidingIndicator, indicatorStyle]} />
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
