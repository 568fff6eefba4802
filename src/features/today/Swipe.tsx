import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Badge, Row, space } from '../../design';
import { useWording } from '../../i18n';

const DISTANCE = 110;

interface Props {
  enabled: boolean;
  onTake(): unknown;
  onSkip(): unknown;
}

/** A swipe in the reading direction takes, and one against it skips. */
export function Swipe({ enabled, onTake, onSkip, children }: PropsWithChildren<Props>): ReactNode {
  const { t, rtl } = useWording();
  const [dragging, setDragging] = useState(false);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-20, 20])
    .failOffsetY([-12, 12])
    .onStart(() => setDragging(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (!completed || Math.abs(translationX) < DISTANCE) return;
      if (translationX < 0 === rtl) onTake();
      else onSkip();
    })
    .onFinalize(() => {
      setDragging(false);
      offset.set(withTiming(0, { duration: 160 }));
    });

  return (
    <View>
      {dragging && (
        <Row spread aria-hidden style={[StyleSheet.absoluteFill, styles.beneath]}>
          <Badge tone="good" icon={Check} label={t('dose.take')} />
          <Badge tone="caution" icon={Minus} label={t('dose.skip')} />
        </Row>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ beneath: { paddingHorizontal: space.md } });
