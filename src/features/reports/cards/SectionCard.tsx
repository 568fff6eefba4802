import type { ReactNode } from 'react';
import type { Report } from '../../../core/reports';
import { Banner, Card, CardHeading, Column, Ring, Row, Text } from '../../../design';
import { Chart } from '../../../design/charts';
import { useWording, type Wording } from '../../../i18n';
import type { Section } from '../sections';
import { SECTION_ICONS } from './icons';
import { Leads, MeasureRow } from './Measures';
import { ScoreSpread } from './ScoreSpread';
import { useHalfWidth } from './useHalfWidth';

interface Props {
  section: Section;
  report: Report;
}

function chartLabel({ title, subtitle, leads, measures, chart }: Section, { t, format }: Wording): string {
  const figures = (leads.length > 0 ? leads : measures).map(({ label, value, unit, details }) =>
    t('reports.labelled', { label, value: format.list([unit ? `${value} ${unit}` : value, ...details]) }),
  );
  return t('reports.chartLabel', {
    title: format.list(subtitle ? [title, subtitle] : [title]),
    figures: (figures.length > 0 ? figures : chart.graph.legend.map(({ label }) => label)).join('; '),
  });
}

function CompletionRing({ completion: { rate, completed, missed } }: Pick<Report, 'completion'>): ReactNode {
  const { t } = useWording();
  const half = useHalfWidth(120);
  return (
    <Row wrap gap="md">
      <Ring percent={rate} size={92} />
      <Column gap="xs" style={half}>
        {rate !== null && (
          <Text weight="bold">
            {t('reports.completion.counts', { completed, count: completed + missed })}
          </Text>
        )}
        <Text size="caption" color="muted">
          {t('reports.completion.rule')}
        </Text>
      </Column>
    </Row>
  );
}

function SectionBody({ section, report }: Props): ReactNode {
  const wording = useWording();
  const { key, leads, chart, caption, measures, footnote } = section;
  return (
    <>
      {key === 'completion' && <CompletionRing completion={report.completion} />}
      {leads.length > 0 && <Leads leads={leads} />}
      <Column>
        <Chart {...chart} label={chartLabel(section, wording)} />
        {caption ? (
          <Text size="small" color="muted" center>
            {caption}
          </Text>
        ) : null}
      </Column>
      {measures.map((measure) => (
        <MeasureRow key={measure.label} measure={measure} />
      ))}
      {key === 'wellness' && <ScoreSpread spread={report.wellness.spread} />}
      {footnote ? <Banner tone="muted" body={footnote} /> : null}
    </>
  );
}

export function SectionCard({ section, report }: Props): ReactNode {
  const { key, title, subtitle, chart, empty } = section;
  return (
    <Card>
      <CardHeading icon={SECTION_ICONS[key]} title={title} subtitle={subtitle} />
      {chart.stops.length > 0 ? (
        <SectionBody section={section} report={report} />
      ) : (
        <Text color="muted">{empty}</Text>
      )}
    </Card>
  );
}
