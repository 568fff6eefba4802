import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useWording } from '../../i18n';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { themed, useColors } from '../theme';
import { corner, space } from '../tokens';
import { typeStyle } from '../type';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  unit?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare input with its unit inside. Children sit at its end. */
export function TextBox({
  label,
  unit,
  invalid,
  onFocus,
  onBlur,
  children,
  ...rest
}: PropsWithChildren<TextBoxProps>): ReactNode {
  const { language, rtl } = useWording();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap="none" style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          typeStyle('body', 'regular', language),
          styles.input,
          rtl && styles.fromTheRight,
          rest.multiline && styles.tall,
        ]}
      />
      {unit ? (
        <Text size="caption" color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Unlike Text, an input does not swap left and right.
  fromTheRight: { textAlign: 'right' },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingEnd: 12, maxWidth: '55%' },
}));
