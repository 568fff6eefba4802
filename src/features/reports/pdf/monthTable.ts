import type { MonthFigures } from '../../../core/reports';
import { html, type Html } from '../../../core/reports/html';
import type { Wording } from '../../../i18n';
import { monthHeading, monthRowsOf, rowCaption, type MonthRow } from '../headlines';
import { panel } from './panels';

function figureRow(row: MonthRow, wording: Wording): Html {
  const name = html`<th class="start"><b>${row.title}</b> <small>${rowCaption(row, wording)}</small></th>`;
  return html`<tbody>
    <tr>
      ${name}${row.cells.map(({ text }) => html`<td>${text}</td>`)}
    </tr>
  </tbody>`;
}

export function monthTable(months: readonly MonthFigures[], wording: Wording): Html | null {
  const { t } = wording;
  const rows = monthRowsOf(months, wording).map((row) => figureRow(row, wording));
  if (rows.length === 0) return null;
  const headings = months.map((month) => html`<th>${monthHeading(month, wording)}</th>`);
  return panel(t('reports.months.title'), [
    html`<table>
      <thead>
        <tr>
          <td></td>
          ${headings}
        </tr>
      </thead>
      ${rows}
    </table>`,
    months.some((month) => month.unfinished)
      ? html`<small>* ${t('reports.months.unfinished')}</small>`
      : null,
  ]);
}
