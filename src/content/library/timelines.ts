import type { EffectOutline, Span } from '../../core/library';

const weeks = (from: number, to: number): Span => ({ from, to, period: 'weeks' });
const months = (from: number, to: number): Span => ({ from, to, period: 'months' });
const years = (from: number, to: number): Span => ({ from, to, period: 'years' });

export const FEMINISING_EFFECTS: EffectOutline[] = [
  { effect: 'lowerSexDrive', onset: months(1, 3) },
  { effect: 'fewerErections', onset: months(1, 3), full: months(3, 6) },
  { effect: 'breastGrowth', onset: months(3, 6), full: years(2, 5) },
  { effect: 'bodyFat', onset: months(3, 6), full: years(2, 5) },
  { effect: 'lessMuscle', onset: months(3, 6), full: years(1, 2) },
  { effect: 'softerSkin', onset: months(3, 6) },
  { effect: 'smallerTestes', onset: months(3, 6) },
  { effect: 'lessHair', onset: months(6, 12), full: { overYears: 3 } },
];

export const MASCULINISING_EFFECTS: EffectOutline[] = [
  { effect: 'oilySkin', onset: months(1, 6), full: years(1, 2) },
  { effect: 'periodsStop', onset: months(1, 6), full: years(1, 2) },
  { effect: 'deeperVoice', onset: months(1, 6), full: years(1, 2), permanent: true },
  { effect: 'clitoralGrowth', onset: months(1, 6), full: years(1, 2), permanent: true },
  { effect: 'vaginalThinning', onset: months(1, 6), full: years(1, 2) },
  { effect: 'bodyFat', onset: months(1, 6), full: years(2, 5) },
  { effect: 'moreMuscle', onset: months(6, 12), full: years(2, 5) },
  { effect: 'moreHair', onset: months(6, 12), full: { overYears: 5 }, permanent: true },
  { effect: 'scalpHairLoss', onset: months(6, 12), full: { overYears: 5 }, permanent: true },
];

export const MENOPAUSAL_EFFECTS: EffectOutline[] = [
  { effect: 'symptomRelief', onset: months(0, 3) },
  { effect: 'spotting', onset: months(0, 6) },
  { effect: 'tendernessEases', onset: weeks(4, 6) },
];

export const VAGINAL_EFFECTS: EffectOutline[] = [{ effect: 'vaginalRelief', onset: months(0, 3) }];
