import type { MedicationInput } from '../../src/core/medications/medication';

const MEALS = ['08:00', '13:00', '19:00'];

export const FIFTEEN_A_DAY: Partial<MedicationInput>[] = [
  { name: 'Sevelamer', strength: 800, times: MEALS, stock: 180, refillThreshold: 20 },
  { name: 'Sodium bicarbonate', strength: 500, times: MEALS, stock: 120, refillThreshold: 20 },
  { name: 'Hydralazine', strength: 25, times: [...MEALS, '22:00'], stock: 90, refillThreshold: 20 },
  { name: 'Carvedilol', strength: 6.25, times: ['08:00', '19:00'], stock: 56, refillThreshold: 14 },
  { name: 'Furosemide', strength: 40, times: ['08:00', '13:00'] },
  { name: 'Atorvastatin', strength: 20, times: ['22:00'] },
];
