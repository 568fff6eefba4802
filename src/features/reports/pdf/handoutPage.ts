import { html, type Html } from '../../../core/reports/html';
import type { Handout } from '../../../db/reports';
import type { Wording } from '../../../i18n';
import { paperFor, type Printout } from '../../../services/printer/printer';
import { tilesOf } from '../headlines';
import { sectionsOf } from '../sections';
import { summaryOf } from '../summary';
import { comparedText, periodText, typesShown } from '../words';
import { monthTable } from './monthTable';
import { findingsPanel, medicationsPanel, sectionPanel, tileBox } from './panels';
import { sessionTable } from './sessionTable';
import { stylesFor } from './styles';

/** Charts give up height to a second type of dialysis and to a long list of medications. */
function chartHeightFor({ report, medications }: Handout): number {
  const most = typesShown(report).length > 1 ? 125 : 150;
  return Math.max(85, most - 4 * medications.length);
}

function header({ report, today }: Handout, wording: Wording): Html {
  const { t, format } = wording;
  const types = format.list(typesShown(report).map((type) => t(`dialysis.type.${type}`)));
  return html`<header>
    <div>
      <h1>${t('reports.pdf.title')}</h1>
      <b>${t('common.pair', { first: periodText(report, wording), second: types })}</b>
    </div>
    <div>
      <p class="patient">${t('reports.pdf.patient')}</p>
      <small>${t('reports.pdf.origin', { date: format.date(today) })}</small>
    </div>
  </header>`;
}

function firstPage(handout: Handout, wording: Wording): Html {
  const { report, medications } = handout;
  const panels = sectionsOf(report, wording).map((section) =>
    sectionPanel(section, chartHeightFor(handout), wording),
  );
  return html`${header(handout, wording)}
    <p class="summary">${summaryOf(report, wording).map(({ text }) => `${text} `)}</p>
    <div class="tiles">${tilesOf(report, wording).map(tileBox)}</div>
    <small>${comparedText(report, wording)}</small>
    <div class="panels">${panels}${findingsPanel(report.findings, wording)}</div>
    ${medicationsPanel(medications, wording)}`;
}

/** The report for a doctor: everything at a glance on the first page, and the records behind it after. */
export function handoutPage(handout: Handout, wording: Wording): Printout {
  const { report, months } = handout;
  const name = `tidekeep-${report.range.from}-${report.range.to}`;
  const paper = paperFor(wording.format.locale);
  const page = html`<!doctype html>
    <html lang="${wording.language}" dir="${wording.rtl ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${stylesFor(paper)}
      </head>
      <body>
        ${firstPage(handout, wording)}
        <div class="records">${monthTable(months, wording)}${sessionTable(report, wording)}</div>
      </body>
    </html>`;
  return { name: `${name}.pdf`, html: page.markup, paper };
}
