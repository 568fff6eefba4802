import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Report } from '../../../core/reports';
import { loadHandout } from '../../../db/reports';
import { Button, Card, CardHeading, Text, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import { handoutPage } from '../pdf/handoutPage';
import { summaryOf } from '../summary';

export function SummaryCard({ report }: { report: Report }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const runtime = useRuntime();
  const notices = useNotices();

  const sharing = useMutation({
    async mutationFn() {
      const handout = await runtime.read((db, moment) => loadHandout(db, moment, report.period, report.only));
      await runtime.services.printer.sharePdf(handoutPage(handout, wording));
    },
    onError: () => notices.fail(t('reports.shareFailed')),
  });

  return (
    <Card>
      <CardHeading icon={FileText} title={t('reports.summary.title')} />
      <Text>{summaryOf(report, wording)}</Text>
      <Button
        icon={Share}
        label={t('reports.share')}
        disabled={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </Card>
  );
}
