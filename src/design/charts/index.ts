export { BarChart } from './BarChart';
export { calendarStrip, type DayMarks } from './calendarStrip';
export { Chart, type ChartProps, type Stop } from './Chart';
export { datePlot, middayOf } from './datePlot';
export { Gauge, type GaugeProps } from './Gauge';
export type { Point, Series } from './series';
export { svgMarkup } from './svgMarkup';
