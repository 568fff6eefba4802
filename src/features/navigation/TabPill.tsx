import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { corner, space, themed } from '../../design';
import { useWording } from '../../i18n';

const SLIDE_MS = 180;

/** Slides under the active one of five tabs. It uses core Animated so that start-up need not load Reanimated. */
export function TabPill({ index }: { index: number }): ReactNode {
  const { rtl } = useWording();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [place] = useState(() => new Animated.Value(index));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(place, {
        toValue: index,
        duration: still ? 0 : SLIDE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [index, place]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, { transform: [{ translateX: Animated.multiply(place, rtl ? -width : width) }] }]}
    >
      <View style={styles.pill} />
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  slider: { position: 'absolute', top: space.sm, start: 0, width: '20%', alignItems: 'center' },
  pill: { width: 54, height: 30, borderRadius: corner.pill, backgroundColor: colors.accentTint },
}));
