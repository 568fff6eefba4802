import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Medication } from '../../core/medications/medication';
import { Column, IconTile, Row, Text } from '../../design';
import { medicationTitle, useWording } from '../../i18n';
import { formIcon } from './formIcon';

export function MedicationHeading({
  medication,
  detail,
  children,
}: PropsWithChildren<{ medication: Medication; detail: string }>): ReactNode {
  const wording = useWording();
  return (
    <Row style={styles.row}>
      <IconTile icon={formIcon(medication.form)} />
      <Column gap="none" fill>
        <Text weight="bold">{medicationTitle(medication, wording)}</Text>
        <Text size="caption" color="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 12 } });
