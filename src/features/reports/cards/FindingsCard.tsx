import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../../core/reports';
import { Badge, Button, Card, CardHeading, Column, Divider, Row, Text } from '../../../design';
import { ValueLink } from '../../../design/charts';
import { useWording } from '../../../i18n';
import { findingFact, findingTitle } from '../findings';
import { openSession } from '../../dialysis';
import { startText } from '../words';

const AT_FIRST = 3;
const AT_A_TIME = 20;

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
        <ValueLink
          key={entry.id}
          label={startText(entry, wording)}
          value={findingFact(kind, entry, wording)}
          onPress={() => openSession(entry.id)}
        />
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

const styles = StyleSheet.create({ title: { paddingTop: 12 } });
