import { isFinding, isLow, type Entry, type Report } from '../../../core/reports';
import { html, type Html } from '../../../core/reports/html';
import { durationText, NO_VALUE, type Wording } from '../../../i18n';
import { numberText, pressureText, startText, typesShown } from '../words';
import { panel } from './panels';

interface Column {
  title: string;
  unit?: string;
  text(entry: Entry): string | null;
  flagged?(entry: Entry): boolean;
}

function columnsOf(report: Report, wording: Wording): Column[] {
  const { t } = wording;
  const kg = t('dialysis.unit.kg');
  const mixed = typesShown(report).length > 1;
  const number = (value: number | null, digits = 0): string | null =>
    value === null ? null : numberText(value, digits, wording);
  const weight = (value: number | null): string | null =>
    number(value, Number(value?.toFixed(1)) === value ? 1 : 2);
  const pressure = (when: 'before' | 'after'): Column => ({
    title: t(`dialysis.field.${when}`),
    unit: t('dialysis.unit.mmHg'),
    text: ({ [when]: reading }) => reading && pressureText(reading, wording),
    flagged: (entry) => isLow(entry[when]),
  });
  const columns: Column[] = [
    { title: t('dialysis.field.type'), text: ({ type }) => (mixed ? t(`dialysis.type.${type}`) : null) },
    {
      title: t('reports.pdf.status'),
      text: ({ outcome }) => t(`dialysis.status.${outcome}`),
      flagged: isFinding.missed,
    },
    { title: t('reports.pdf.duration'), text: ({ durationMin }) => durationText(durationMin, wording) },
    pressure('before'),
    pressure('after'),
    { title: t('dialysis.field.before'), unit: kg, text: ({ weightPreKg }) => weight(weightPreKg) },
    { title: t('dialysis.field.after'), unit: kg, text: ({ weightPostKg }) => weight(weightPostKg) },
    { title: t('reports.weight.target'), unit: kg, text: ({ targetWeightKg }) => weight(targetWeightKg) },
    {
      title: t('reports.pdf.gain'),
      unit: kg,
      text: ({ gain }) => gain && weight(gain.kg),
      flagged: isFinding.largeGain,
    },
    { title: t('reports.fluid.title'), unit: t('dialysis.unit.mL'), text: ({ fluidMl }) => number(fluidMl) },
    {
      title: t('reports.weight.rate'),
      unit: t('reports.unit.rate'),
      text: ({ removalRate }) => number(removalRate, 1),
      flagged: isFinding.fastRemoval,
    },
    { title: t('reports.wellness.title'), text: ({ wellness }) => number(wellness) },
  ];
  return columns.filter((column) => report.entries.some((entry) => column.text(entry) !== null));
}

function cell({ text, flagged }: Column, entry: Entry): Html {
  const value = text(entry) ?? NO_VALUE;
  return html`<td>${flagged?.(entry) ? html`<u>${value}</u>` : value}</td>`;
}

function sessionRows(entry: Entry, columns: readonly Column[], wording: Wording): Html {
  const note = html`<tr>
    <td class="note" colspan="${columns.length + 1}"><bdi>${entry.notes}</bdi></td>
  </tr>`;
  return html`<tbody>
    <tr>
      <th class="start">${startText(entry, wording)}</th>
      ${columns.map((column) => cell(column, entry))}
    </tr>
    ${entry.notes ? note : null}
  </tbody>`;
}

/** Every session of the period, with only the columns that hold something. */
export function sessionTable(report: Report, wording: Wording): Html {
  const { t } = wording;
  const columns = columnsOf(report, wording);
  const headings = columns.map(
    ({ title, unit }) => html`<th>${title}${unit ? html`<br /><small>${unit}</small>` : null}</th>`,
  );
  return panel(
    html`${t('reports.sessions')}
      <small>${t('reports.pdf.flagged', { heading: t('reports.findings.title') })}</small>`,
    html`<table>
      <thead>
        <tr>
          <th class="start">${t('reports.pdf.date')}</th>
          ${headings}
        </tr>
      </thead>
      ${report.entries.map((entry) => sessionRows(entry, columns, wording))}
    </table>`,
  );
}
