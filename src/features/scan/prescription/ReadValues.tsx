import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { groupBy } from '../../../core/lists';
import { READ_FIELDS, type ReadDrug, type ReadField } from '../../../core/prescription';
import { Badge, Column, corner, Row, space, Text, themed } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { FIELD_LABELS, fieldTexts } from './fieldText';

/** Named even when they were not read. */
const MAIN_FIELDS: ReadField[] = ['strength', 'dose', 'schedule'];

/** Each printed line keeps its own direction, whatever the app's is. */
const isolated = (lines: string): string => lines.replace(/.+/g, '\u2068$&\u2069');

function Value({ field, text }: { field: ReadField; text: string | null }): ReactNode {
  const { t } = useWording();
  return (
    <Row wrap spread style={useStyles().value}>
      <Text size="caption" color="muted">
        {t(FIELD_LABELS[field])}
      </Text>
      <Text weight={text ? 'bold' : 'regular'} color={text ? 'text' : 'muted'}>
        {text ?? t('scan.prescription.notRead')}
      </Text>
    </Row>
  );
}

interface Props {
  drug: ReadDrug;
  /** Drawn beside a value that needs a check. */
  offer?(field: ReadField, text: string): ReactNode;
}

/** Each printed line, and under it the values that it gave. */
export function ReadValues({ drug, offer }: Props): ReactNode {
  const wording = useWording();
  const styles = useStyles();
  const texts = fieldTexts(drug, useMoment().today, wording);
  const read = READ_FIELDS.filter((field) => drug[field]);
  return (
    <Column>
      {[...groupBy(read, (field) => drug[field]?.line ?? '')].map(([line, fields]) => (
        <Column key={line} gap="xs">
          <View style={styles.quote}>
            <Text size="caption">{isolated(line)}</Text>
          </View>
          {fields.map((field) => (
            <Column key={field} gap="xs">
              <Value field={field} text={texts[field]} />
              {drug[field]?.needsCheck && (
                <Row wrap spread style={styles.check}>
                  <Badge tone="caution" icon={TriangleAlert} label={wording.t('scan.checkPhoto')} />
                  {offer?.(field, texts[field] ?? '')}
                </Row>
              )}
            </Column>
          ))}
        </Column>
      ))}
      {MAIN_FIELDS.filter((field) => !drug[field]).map((field) => (
        <Value key={field} field={field} text={null} />
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  quote: {
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    backgroundColor: colors.mutedTint,
  },
  value: { paddingHorizontal: 12, rowGap: space.none },
  check: { paddingBottom: space.sm },
}));
