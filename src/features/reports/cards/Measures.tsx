import type { ReactNode } from 'react';
import { Column, Divider, Row, Text, themed } from '../../../design';
import { Gauge } from '../../../design/charts';
import { useWording } from '../../../i18n';
import type { Measure } from '../sections';
import { separatorOf } from '../words';
import { useHalfWidth } from './useHalfWidth';

export function Amount({
  value,
  unit,
  size,
}: Pick<Measure, 'value' | 'unit'> & { size: 'display' | 'title' | 'heading' }): ReactNode {
  return (
    <Row gap="none" wrap style={useStyles().amount}>
      <Text size={size} weight="bold" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      {unit ? (
        <Text size="small" weight="semibold" color="muted">
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}

export function Leads({ leads }: { leads: readonly Measure[] }): ReactNode {
  const styles = useStyles();
  const half = useHalfWidth(120);
  return (
    <Row wrap align="stretch">
      {leads.map(({ label, value, unit, details }) => (
        <Column key={label} accessible gap="none" style={[styles.lead, half]}>
          <Text size="caption" weight="bold" color="muted">
            {label}
          </Text>
          <Amount value={value} unit={unit} size="title" />
          {details.map((detail) => (
            <Text key={detail} size="small" color="muted">
              {detail}
            </Text>
          ))}
        </Column>
      ))}
    </Row>
  );
}

export function MeasureRow({
  measure: { label, value, unit, details, note, gauge },
}: {
  measure: Measure;
}): ReactNode {
  const separator = separatorOf(useWording());
  return (
    <>
      <Divider />
      <Column accessible gap="xs">
        <Row spread wrap gap="xs">
          <Text weight="bold">{label}</Text>
          <Amount value={value} unit={unit} size="heading" />
        </Row>
        {note ? (
          <Text size="caption" color="muted">
            {note}
          </Text>
        ) : null}
        {gauge && <Gauge {...gauge} />}
        {details.length > 0 && (
          <Text size="caption" weight="semibold">
            {details.join(separator)}
          </Text>
        )}
      </Column>
    </>
  );
}

const useStyles = themed((colors, dark) => ({
  amount: { alignItems: 'baseline', columnGap: 4 },
  lead: { padding: 12, gap: 2, borderRadius: 18, backgroundColor: dark ? colors.mutedTint : colors.page },
}));
