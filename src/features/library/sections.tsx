import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Droplets from 'lucide-react-native/icons/droplets';
import Library from 'lucide-react-native/icons/library';
import MapPin from 'lucide-react-native/icons/map-pin';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import type { Article } from '../../core/library';
import { Badge, Column, Divider, Row, Text } from '../../design';
import { useWording } from '../../i18n';
import { Bullets, Callout, Paragraphs } from './prose';
import { TimelineChart } from './TimelineChart';

interface Props {
  article: Article;
}

const URGENCY_LOOKS = {
  emergency: { tone: 'danger', icon: Siren },
  sameDay: { tone: 'caution', icon: Stethoscope },
  soon: { tone: 'muted', icon: CalendarClock },
} as const;

function Overview({ article }: Props): ReactNode {
  return <Paragraphs texts={article.overview} />;
}

function Dosage({ article }: Props): ReactNode {
  const { t } = useWording();
  const { warnings, rows, notes } = article.dosageGuide;
  return (
    <>
      {warnings.length > 0 && (
        <Callout tone="caution" icon={TriangleAlert} title={t('library.warning')}>
          <Paragraphs texts={warnings} />
        </Callout>
      )}
      {rows.map(({ label, range, citation }, index) => (
        <Fragment key={index}>
          <Column accessible gap="xs">
            <Text weight="semibold">{label}</Text>
            <Text size="heading" color="accent">
              {range}
            </Text>
            <Text size="caption" color="muted">
              {citation}
            </Text>
          </Column>
          <Divider />
        </Fragment>
      ))}
      <Paragraphs texts={notes} />
    </>
  );
}

function Timeline({ article }: Props): ReactNode {
  return (
    <>
      <TimelineChart entries={article.timeline} />
      <Divider />
      <Paragraphs texts={article.timelineNotes} />
    </>
  );
}

function Monitoring({ article }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Bullets texts={article.monitoring} />
      <Callout tone="accent" icon={Droplets} title={t('library.kidney')}>
        <Paragraphs texts={article.kidney} />
      </Callout>
    </>
  );
}

function RedFlags({ article }: Props): ReactNode {
  return article.redFlags.map(({ urgency, action, signs }) => (
    <Callout key={urgency} {...URGENCY_LOOKS[urgency]} title={action}>
      <Bullets texts={signs} />
    </Callout>
  ));
}

function Vietnam({ article }: Props): ReactNode {
  const { t } = useWording();
  const { status, availability, rules } = article.vietnam;
  return (
    <>
      <Row>
        <Badge tone={status === 'reported' ? 'accent' : 'muted'} label={t(`library.vietnam.${status}`)} />
      </Row>
      <Paragraphs texts={[availability, rules]} />
    </>
  );
}

function Sources({ article }: Props): ReactNode {
  return <Bullets texts={article.sources} />;
}

/** An article's sections, in reading order. */
export const SECTIONS = [
  { name: 'overview', icon: BookOpen, Body: Overview },
  { name: 'dosage', icon: PillBottle, Body: Dosage },
  { name: 'timeline', icon: ChartGantt, Body: Timeline },
  { name: 'monitoring', icon: Activity, Body: Monitoring },
  { name: 'redFlags', icon: TriangleAlert, Body: RedFlags },
  { name: 'vietnam', icon: MapPin, Body: Vietnam },
  { name: 'sources', icon: Library, Body: Sources },
] as const;
