import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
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
  const [offset] = useState(() => new Animated.Value(0));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-20, 20])
    .failOffsetY([-12, 12])
    .onStart(() => setDragging(true))
    .onUpdate(({ translationX }) => offset.setValue(translationX))
    .onEnd(({ translationX }, completed) => {
      if (!completed || Math.abs(translationX) < DISTANCE) return;
      if (translationX < 0 === rtl) onTake();
      else onSkip();
    })
    .onFinalize(() => {
      setDragging(false);
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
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
        <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ beneath: { paddingHorizontal: space.md } });
