import { groupBy } from '../../../core/lists';
import type { Medication } from '../../../core/medications/medication';
import type { Entry, Finding } from '../../../core/reports';
import { html, type Content, type Html } from '../../../core/reports/html';
import { svgMarkup } from '../../../design/charts';
import { amountText, medicationTitle, scheduleText, type Wording } from '../../../i18n';
import { findingFact, findingTitle } from '../findings';
import type { Tile } from '../headlines';
import type { Measure, Section, SectionKey } from '../sections';
import { separatorOf } from '../words';

/** Wider than a panel, so that a chart's marks and labels shrink to suit the print. */
const CHART_WIDTH = 420;
/** Blood pressure has two lanes, and the calendar beside it has no lines of figures. */
const EXTRA_HEIGHT: Partial<Record<SectionKey, number>> = { completion: 90, pressure: 60 };
const FINDINGS_LISTED = 4;

export function panel(title: Content, body: Content): Html {
  return html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;
}

export function tileBox({ title, value, unit, caption, change, previous }: Tile): Html {
  return html`<div>
    <b>${title}</b>
    <p><strong>${value}</strong> <bdi>${unit}</bdi></p>
    <p><small>${caption}</small></p>
    <p>
      <b>${change?.text ?? null}</b> <small><bdi>${previous}</bdi></small>
    </p>
  </div>`;
}

function measureLine({ label, value, unit, details }: Measure, wording: Wording): Html {
  return html`<p>
    ${label} <b><bdi>${value}</bdi> <bdi>${unit ?? null}</bdi></b>
    <small><bdi>${details.join(separatorOf(wording))}</bdi></small>
  </p>`;
}

export function sectionPanel(section: Section, chartHeight: number, wording: Wording): Html {
  const { title, subtitle, leads, measures, chart, caption } = section;
  const heading = html`${title} <small>${subtitle ?? null}</small>`;
  if (chart.stops.length === 0) return panel(heading, wording.t('reports.pdf.noneRecorded'));
  const lines = [...leads, ...measures].map((measure) => measureLine(measure, wording));
  const height = chartHeight + (EXTRA_HEIGHT[section.key] ?? 0);
  const keys = chart.graph.legend.map(({ label, swatch }) => html`<span>${svgMarkup(swatch)}${label}</span>`);
  return panel(heading, [
    lines,
    html`<div class="chart">${svgMarkup(chart.graph.draw({ width: CHART_WIDTH, height }))}</div>`,
    html`<small class="legend">${keys}${caption ?? null}</small>`,
  ]);
}

function findingLine({ kind, entries }: Finding, wording: Wording): Html {
  const { t, format } = wording;
  const factOf = (entry: Entry): string => findingFact(kind, entry, wording);
  // A day of missed exchanges is one item, with their count.
  const groups = [...groupBy(entries, (entry) => entry.date + factOf(entry)).values()];
  const listed = groups.slice(0, FINDINGS_LISTED).map((group) => {
    const [label, value] = [factOf(group[0]), group.length];
    const fact = value > 1 ? t('reports.labelled', { label, value }) : label;
    return html`<bdi>${format.date(group[0].date, 'short')} <small>(${fact})</small></bdi>`;
  });
  const earlier = groups.slice(FINDINGS_LISTED).flat().length;
  return html`<p class="finding">
    <b>${t('reports.labelled', { label: findingTitle(kind, wording), value: entries.length })}</b>
    ${listed.map((item) => [separatorOf(wording), item])}
    ${earlier > 0 ? [separatorOf(wording), t('reports.findings.earlier', { number: earlier })] : null}
  </p>`;
}

export function findingsPanel(findings: readonly Finding[], wording: Wording): Html {
  const lines = findings.map((finding) => findingLine(finding, wording));
  return panel(
    wording.t('reports.findings.title'),
    lines.length > 0 ? lines : wording.t('reports.findings.none'),
  );
}

function medicationLine(medication: Medication, wording: Wording): Html {
  const first = amountText(medication.doseAmount, medication.doseUnit, wording);
  const use = wording.t('common.pair', { first, second: scheduleText(medication, wording) });
  return html`<li>
    <b><bdi>${medicationTitle(medication, wording)}</bdi></b> <small>${use}</small>
  </li>`;
}

export function medicationsPanel(medications: readonly Medication[], wording: Wording): Html {
  const { t } = wording;
  const lines = medications.map((medication) => medicationLine(medication, wording));
  return panel(
    t('reports.pdf.medications'),
    lines.length > 0
      ? html`<ul class="medications">
          ${lines}
        </ul>`
      : t('reports.pdf.noneRecorded'),
  );
}
