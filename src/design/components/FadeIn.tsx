import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

export function FadeIn({ style, ...rest }: ViewProps): ReactNode {
  const still = useReducedMotion();
  return <Animated.View {...rest} style={[style, !still && motion.rise]} />;
}

const motion = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0.2, transform: [{ translateY: 10 }] } }),
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
});
