import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry, Finding, FindingKind } from '../../../core/reports';
import {
  Badge,
  Button,
  Card,
  CardHeading,
  Column,
  Divider,
  Row,
  space,
  Tap,
  Text,
  useArrows,
  useColors,
} from '../../../design';
import { useWording } from '../../../i18n';
import { findingFact, findingTitle } from '../findings';
import { openSession } from '../openSession';

const AT_FIRST = 3;
const AT_A_TIME = 20;

function FindingRow({ kind, entry }: { kind: FindingKind; entry: Entry }): ReactNode {
  const wording = useWording();
  const { Forward } = useArrows();
  const colors = useColors();
  const date = wording.format.date(entry.date, 'weekday');
  const fact = findingFact(kind, entry, wording);
  return (
    <Tap label={wording.format.list([date, fact])} onPress={() => openSession(entry.id)} style={styles.row}>
      <Row fill spread wrap gap="xs">
        <Text size="caption" color="muted">
          {date}
        </Text>
        <Text size="caption" weight="bold">
          {fact}
        </Text>
      </Row>
      <Forward size={18} color={colors.muted} />
    </Tap>
  );
}

function FindingGroup({ finding: { kind, entries } }: { finding: Finding }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const [shown, setShown] = useState(AT_FIRST);
  const title = findingTitle(kind, wording);
  return (
    <Column gap="none">
      <Divider />
      <Row spread accessible style={styles.title}>
        <Text weight="bold">{title}</Text>
        <Column>
          <Badge tone="muted" label={format.number(entries.length)} />
        </Column>
      </Row>
      {entries.slice(0, shown).map((entry) => (
        <FindingRow key={entry.id} kind={kind} entry={entry} />
      ))}
      {entries.length > shown && (
        <Button
          kind="plain"
          compact
          label={t('common.showMore')}
          spoken={format.list([t('common.showMore'), title])}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Column>
  );
}

export function FindingsCard({ findings }: { findings: readonly Finding[] }): ReactNode {
  const { t } = useWording();
  return (
    <Card>
      <CardHeading
        icon={Stethoscope}
        title={t('reports.findings.title')}
        subtitle={t('reports.findings.subtitle')}
      />
      <Column gap="xs">
        {findings.length === 0 && <Text color="muted">{t('reports.findings.none')}</Text>}
        {findings.map((finding) => (
          <FindingGroup key={finding.kind} finding={finding} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
