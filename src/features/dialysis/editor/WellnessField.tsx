import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { WELLNESS_SCORES } from '../../../core/reports/wellness';
import { Labelled, Row, TARGET, Tap, Text, corner, themed } from '../../../design';
import { widestWordOf } from '../../../design/charts';
import { useWording } from '../../../i18n';
import type { SessionForm } from './values';

/** A second tap on the chosen score clears it, since every measurement is optional. */
export function WellnessField({ form: { control } }: { form: SessionForm }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'wellness' });
  const label = t('dialysis.field.wellness');
  return (
    <Labelled label={label} error={error?.message}>
      <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label={label}>
        {WELLNESS_SCORES.map((score) => {
          const selected = score === value;
          const word = t(`dialysis.wellness.${score}`);
          return (
            <Tap
              key={score}
              ref={score === 1 ? ref : undefined}
              role="radio"
              aria-checked={selected}
              label={format.list([format.number(score), word])}
              onPress={() => void onChange(selected ? null : score)}
              style={[
                styles.score,
                { flexBasis: widestWordOf([word]) * fontScale },
                selected && styles.selected,
              ]}
            >
              <Text size="heading" color={selected ? 'onAccent' : 'text'} center>
                {format.number(score)}
              </Text>
              <Text size="small" weight="semibold" color={selected ? 'onAccent' : 'muted'} center>
                {word}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </Labelled>
  );
}

const useStyles = themed((colors) => ({
  score: {
    flexGrow: 1,
    minWidth: TARGET,
    paddingVertical: 6,
    borderRadius: corner.field,
    backgroundColor: colors.mutedTint,
  },
  selected: { backgroundColor: colors.accent },
}));
