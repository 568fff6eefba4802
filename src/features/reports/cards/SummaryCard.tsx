import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../core/reports';
import { loadHandout } from '../../../db/reports';
import { Button, Card, Column, Row, Text, useColors, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import { handoutPage } from '../pdf/handoutPage';
import { summaryOf } from '../summary';
import { SECTION_ICONS } from './icons';

export function SummaryCard({ report }: { report: Report }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const runtime = useRuntime();
  const notices = useNotices();
  const colors = useColors();

  function share(): Promise<void> {
    return runtime
      .read((db, moment) => loadHandout(db, moment, report.period, report.only))
      .then((handout) => runtime.services.printer.sharePdf(handoutPage(handout, wording)))
      .catch(() => notices.fail(t('reports.shareFailed')));
  }

  return (
    <Card style={{ backgroundColor: colors.header }}>
      <Text role="heading" size="heading" color="onHeader">
        {t('reports.summary.title')}
      </Text>
      <Column>
        {summaryOf(report, wording).map(({ section, text }) => {
          const Icon = SECTION_ICONS[section];
          return (
            <Row key={section} align="start" style={styles.sentence}>
              <View style={styles.icon}>
                <Icon size={18} color={colors.onHeader} />
              </View>
              <Column fill>
                <Text color="onHeader">{text}</Text>
              </Column>
            </Row>
          );
        })}
      </Column>
      <Button kind="tinted" icon={Share} label={t('reports.share')} onPress={share} />
    </Card>
  );
}

const styles = StyleSheet.create({ sentence: { gap: 12 }, icon: { paddingTop: 2, opacity: 0.8 } });
