import {
  changeOf,
  headlineOf,
  headlinesFor,
  WELLNESS_SCORES,
  type Headline,
  type HeadlineKey,
  type MonthFigures,
  type Report,
} from '../../core/reports';
import { NO_VALUE, type Wording } from '../../i18n';
import type { SectionKey } from './sections';
import { numberText, typesShown } from './words';

const TOPICS = {
  completion: { section: 'completion', title: 'completion', unit: null },
  before: { section: 'pressure', title: 'pressure', unit: 'dialysis.unit.mmHg' },
  after: { section: 'pressure', title: 'pressure', unit: 'dialysis.unit.mmHg' },
  hemo: { section: 'hemo', title: 'fluid', unit: 'dialysis.unit.mL' },
  peritoneal: { section: 'peritoneal', title: 'fluid', unit: 'dialysis.unit.mL' },
  wellness: { section: 'wellness', title: 'wellness', unit: 'reports.unit.score' },
} as const;

const MONTH_ROWS: HeadlineKey[] = ['completion', 'before', 'after', 'hemo', 'peritoneal', 'wellness'];

interface Topic {
  key: HeadlineKey;
  section: SectionKey;
  title: string;
  caption: string;
  unit: string | null;
}

export interface Tile extends Topic {
  value: string;
  change: { text: string; direction: number } | null;
  /** The previous period's figure, or that there is none. */
  previous: string;
}

export interface MonthRow extends Topic {
  cells: { month: MonthFigures; headline: Headline | null; text: string }[];
}

function topicOf(key: HeadlineKey, { t }: Wording): Topic {
  const { section, title, unit } = TOPICS[key];
  return {
    key,
    section,
    title: t(`reports.${title}.title`),
    caption: t(`reports.headline.${key}`),
    unit: unit && t(unit, { best: WELLNESS_SCORES.length }),
  };
}

function valueText(key: HeadlineKey, headline: Headline | null, wording: Wording): string {
  if (!headline) return NO_VALUE;
  const { value, dia } = headline;
  if (dia !== undefined) return wording.format.pressure(value, dia);
  return key === 'completion'
    ? wording.format.percent(value)
    : numberText(value, key === 'wellness' ? 1 : 0, wording);
}

function changeText(key: HeadlineKey, { value, dia }: Headline, { t, format, rtl }: Wording): string {
  if (value === 0 && !dia) return t('reports.noChange');
  const signed = format.signed(value, key === 'wellness' ? 1 : 0);
  if (dia === undefined)
    return key === 'completion' ? t('reports.points', { value: signed, count: Math.abs(value) }) : signed;
  const both = `${signed}/${format.signed(dia)}`;
  return rtl ? `\u2066${both}\u2069` : both;
}

export function tilesOf(report: Report, wording: Wording): Tile[] {
  const { t } = wording;
  const { completed, missed } = report.completion;
  return headlinesFor(report, typesShown(report)).map((key) => {
    const current = headlineOf(key, report);
    const previous = headlineOf(key, report.previous);
    const change = current && previous && changeOf(current, previous);
    const topic = topicOf(key, wording);
    return {
      ...topic,
      value: valueText(key, current, wording),
      unit: current && topic.unit,
      caption:
        key === 'completion' && current
          ? t('reports.completion.counts', { completed, count: completed + missed })
          : topic.caption,
      change: change && {
        text: changeText(key, change, wording),
        direction: Math.sign(change.value || (change.dia ?? 0)),
      },
      previous: previous
        ? t('reports.previously', { value: valueText(key, previous, wording) })
        : t('reports.noPrevious'),
    };
  });
}

/** A row for each figure that any of the months has. */
export function monthRowsOf(months: readonly MonthFigures[], wording: Wording): MonthRow[] {
  return MONTH_ROWS.map((key) => ({
    ...topicOf(key, wording),
    cells: months.map((month) => {
      const headline = headlineOf(key, month);
      return { month, headline, text: valueText(key, headline, wording) };
    }),
  })).filter(({ cells }) => cells.some(({ headline }) => headline));
}

export function monthHeading({ month, unfinished }: MonthFigures, { format }: Wording): string {
  return format.month(month, 'short') + (unfinished ? '*' : '');
}

export function rowCaption({ key, caption, unit }: MonthRow, { t }: Wording): string {
  return unit && key !== 'wellness' ? t('common.pair', { first: caption, second: unit }) : caption;
}
