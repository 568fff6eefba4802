import { html, type Html } from '../../core/reports/html';
import { LIGHT } from '../tokens';
import type { Drawing, Label, Shape } from './drawing';

function shapeMarkup({
  path,
  fill,
  fades,
  stroke,
  strokeWidth = 1,
  dashes = 'none',
  opacity = 1,
}: Shape): Html {
  return html`<path
    d="${path}"
    fill="${fill ? LIGHT[fill] : 'none'}"
    stroke="${stroke ? LIGHT[stroke] : 'none'}"
    stroke-width="${strokeWidth}"
    stroke-dasharray="${dashes}"
    opacity="${fades ? 0.07 : opacity}"
  />`;
}

function labelMarkup({ x, y, text, leads }: Label): Html {
  return html`<text
    x="${x}"
    y="${y + 4}"
    text-anchor="${leads ? 'end' : 'middle'}"
    direction="${leads ? 'ltr' : 'inherit'}"
    >${text}</text
  >`;
}

/** A drawing for paper. */
export function svgMarkup({ width, height, shapes, labels }: Drawing): Html {
  return html`<svg
    aria-hidden="true"
    viewBox="0 0 ${width} ${height}"
    overflow="visible"
    font-size="11"
    fill="${LIGHT.muted}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${shapes.map(shapeMarkup)}${labels.map(labelMarkup)}
  </svg>`;
}
