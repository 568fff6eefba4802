import type { Match } from '../../../core/assistant';
import type { Period } from '../../../core/reports';
import { dateAt, lastDays, monthOf, timeAt, type Instant, type Moment } from '../../../core/time';
import { escapeMarkdown } from '../../../design/markdown/escape';
import type { Wording } from '../../../i18n';
import type { Runtime } from '../../../runtime';
import type { NextStep } from '../nextSteps';

/** What was asked, when, and in which language. */
export interface Asked extends Omit<Match, 'topic'> {
  moment: Moment;
  wording: Wording;
}

/** Plain text, never markdown. */
export interface Finding {
  headline: string;
  lines?: string[];
}

export interface RecordAnswer {
  /** The dates that the findings are about. */
  covers?: string;
  findings: Finding[];
  step: NextStep;
}

export type Answerer = (runtime: Runtime, asked: Asked) => Promise<RecordAnswer>;

export function markdownOf({ covers, findings }: RecordAnswer): string {
  const blocks = findings.flatMap(({ headline, lines = [] }) => [
    `**${escapeMarkdown(headline)}**`,
    lines.map((line) => `- ${escapeMarkdown(line)}`).join('\n'),
  ]);
  return [covers && `*${escapeMarkdown(covers)}*`, ...blocks].filter(Boolean).join('\n\n');
}

export function periodText(period: Period, { moment: { today }, wording: { t, format } }: Asked): string {
  if ('month' in period) {
    const month = format.month(period.month);
    return period.month === monthOf(today) ? t('reports.monthSoFar', { month }) : month;
  }
  const { from, to } = lastDays(today, period.days);
  const style = period.days < 365 ? 'short' : 'medium';
  return t('common.pair', {
    first: t('common.lastDays', { count: period.days }),
    second: t('reports.dates', { from: format.date(from, style), to: format.date(to, style) }),
  });
}

/** Names the date, because an answer is kept and "tomorrow" would not stay true. */
export function datedText(at: Instant, { moment: { zone }, wording: { t, format } }: Asked): string {
  return t('common.dayAndTime', {
    day: format.date(dateAt(at, zone), 'full'),
    time: format.time(timeAt(at, zone)),
  });
}
