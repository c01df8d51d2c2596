import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export const GradientBackground = memo(function GradientBackground(): ReactNode {
  const { color, topOpacity, bottomOpacity } = useTheme().colors.gradient;
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={1} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx="88%" cy="3%" rx="88%" ry="52%" fill={fill} fillOpacity={topOpacity} />
      <Ellipse cx="12%" cy="84%" rx="85%" ry="44%" fill={fill} fillOpacity={bottomOpacity} />
    </Svg>
  );
});
