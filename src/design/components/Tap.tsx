import { useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** While a returned promise is open, further taps are ignored. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed. */
export function Tap({ label, onPress, style, disabled, ...rest }: PropsWithChildren<TapProps>): ReactNode {
  const busy = useRef(false);

  function press(): void {
    if (busy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    void result.finally(() => {
      busy.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
