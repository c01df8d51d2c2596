export const SPACING = { gutter: 18, gap: 10, cardPadding: 16 };

export const RADIUS = { card: 22, button: 16, input: 14, iconTile: 12, round: 999 };

export const SIZE = { touchTarget: 44, button: 50, tabBar: 62, maxContentWidth: 620 };

export const FLOATING_SHADOW = '0 10px 24px rgba(20, 14, 8, 0.22)';

export const DISABLED_OPACITY = 0.45;

/** Reanimated skips both kinds of animation when the system reduces motion. */
export const SPRING = { damping: 22, stiffness: 320, mass: 0.8 };
export const TIMING = { duration: 240 };
