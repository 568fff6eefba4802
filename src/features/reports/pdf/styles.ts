import type { Html } from '../../../core/reports/html';
import { LIGHT } from '../../../design/tokens';
import type { Paper } from '../../../services/printer/printer';

export function stylesFor({ width, height, margin }: Paper): Html {
  return {
    markup: `<style>
@page { size: ${width}pt ${height}pt; margin: ${margin}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { min-width: 700px; color: ${LIGHT.text}; font: 10px/1.3 -apple-system, Roboto, Arial, sans-serif }
@media screen { body { max-width: 760px; margin: auto; padding: 24px } }
h1 { font-size: 20px; line-height: 1.2; color: ${LIGHT.accent} }
h2 { font-size: 12px; margin-bottom: 3px; padding-bottom: 2px; border-bottom: 1px solid ${LIGHT.border}; break-after: avoid }
small { font-size: 9px; font-weight: 400; color: ${LIGHT.muted} }
svg { display: block; width: 100% }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; padding-bottom: 5px; border-bottom: 2px solid }
header b { font-size: 12px }
.patient { min-width: 250px; margin-bottom: 2px; border-bottom: 1px solid ${LIGHT.border} }
.summary { margin: 6px 0; font-size: 11px }
.tiles { display: flex; gap: 6px; margin-bottom: 1px }
.tiles > div { flex: 1; padding: 5px 8px; border: 1px solid ${LIGHT.border}; border-radius: 9px }
.tiles strong { font-size: 19px; line-height: 1.15 }
.panels { display: flex; flex-wrap: wrap; gap: 0 20px }
section { margin-top: 8px }
.panels > section { flex: 1 1 45%; min-width: 0; break-inside: avoid }
.legend { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px }
.legend span { display: flex; align-items: center; gap: 3px }
.legend svg { width: auto; height: 10px }
.panels p > small { margin-inline-start: 3px }
.chart { margin-top: 2px }
.finding { margin-bottom: 3px }
.finding bdi { white-space: nowrap }
.medications { columns: 2; column-gap: 20px; list-style: none; overflow-wrap: anywhere }
.medications li { break-inside: avoid; padding-bottom: 1px }
.records { break-before: page }
.records section { margin: 0 0 14px }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 2px; font-size: 9.5px; text-align: center }
thead th { font-size: 9px; vertical-align: bottom }
tbody { break-inside: avoid; border-top: 1px solid ${LIGHT.hairline} }
tbody td { white-space: nowrap }
tbody th { font-weight: 400 }
.start { text-align: start }
.note { padding-top: 0; padding-inline-start: 16px; text-align: start; white-space: normal; font-style: italic }
.note bdi { white-space: pre-wrap; overflow-wrap: anywhere }
u { font-weight: 700 }
</style>`,
  };
}
