export type { Entry, Outcome, Pressure } from './entries';
export type { Completion, Figures, PressureStats } from './figures';
export { isLow, REFERENCE, type Finding, type FindingKind } from './findings';
export { exchangeDays, TARGET_MARGIN_KG } from './fluid';
export type { Period } from './period';
export * from './report';
export type { Stats } from './stats';
export { MIN_TREND_SCORES, weeklyWellness, WELLNESS_SCORES, type Trend } from './wellness';
