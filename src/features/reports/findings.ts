import { isLow, REFERENCE, type Entry, type FindingKind } from '../../core/reports';
import type { Wording } from '../../i18n';
import { labelledLines, pressureText } from './words';

export function findingTitle(kind: FindingKind, { t, format }: Wording): string {
  switch (kind) {
    case 'missed':
      return t('reports.findings.missed');
    case 'lowPressure':
      return t('reports.findings.lowPressure', { limit: REFERENCE.lowSystolic });
    case 'fastRemoval':
      return t('reports.findings.fastRemoval', {
        limit: t('reports.weight.rateValue', { value: REFERENCE.removalRate }),
      });
    case 'largeGain':
      return t('reports.findings.largeGain', { limit: format.percent(REFERENCE.gainPercent) });
  }
}

/** The fact that put a session under that title. */
export function findingFact(kind: FindingKind, entry: Entry, wording: Wording): string {
  const { t, format } = wording;
  const { outcome, before, after, removalRate, gain } = entry;
  if (kind === 'fastRemoval' && removalRate)
    return t('reports.weight.rateValue', { value: format.number(removalRate, 1) });
  if (kind === 'largeGain' && gain) return t('dialysis.kg', { value: format.signed(gain.kg, 1) });
  if (kind === 'missed') return t(`dialysis.status.${outcome}`);
  return format.list(
    labelledLines(
      [
        [t('dialysis.field.before'), isLow(before) ? before : null],
        [t('dialysis.field.after'), isLow(after) ? after : null],
      ],
      pressureText,
      wording,
    ),
  );
}
