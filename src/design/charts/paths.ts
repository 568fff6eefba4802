import type { Size, Spot } from './drawing';

const short = (value: number): number => Math.round(value * 10) / 10;

export function circlePath({ x, y }: Spot, radius: number): string {
  const r = short(radius);
  return `M${short(x - r)} ${short(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

/** A rounded box around its centre. */
export function boxPath({ x, y }: Spot, { width, height }: Size, radius: number): string {
  const r = short(Math.min(radius, width / 2, height / 2));
  const [across, down] = [short(width - 2 * r), short(height - 2 * r)];
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const start = `M${short(x - across / 2)} ${short(y - height / 2)}`;
  return `${start}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

const MIN_BAR_LENGTH = 1.5;

/** A bar from `baseline` to its rounded tip. Zero keeps a sliver, so that it differs from a blank. */
export function barPath(tip: Spot, baseline: number, width: number): string {
  const way = tip.y > baseline ? 1 : -1;
  const length = Math.max(Math.abs(tip.y - baseline), MIN_BAR_LENGTH);
  const r = short(Math.min(width / 2, length, 6));
  const side = short(way * (length - r));
  const end = `q0 ${way * r} ${r} ${way * r}h${short(width - 2 * r)}q${r} 0 ${r} ${-way * r}`;
  return `M${short(tip.x - width / 2)} ${short(baseline)}v${side}${end}v${-side}z`;
}
