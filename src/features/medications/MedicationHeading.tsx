import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Medication } from '../../core/medications/medication';
import { IconTile, Row, TitledText } from '../../design';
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
      <TitledText weight="bold" subtitle={detail}>
        {medicationTitle(medication, wording)}
      </TitledText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 12 } });
