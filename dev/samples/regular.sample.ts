import { addMedicationHistory } from './medicationHistory';
import type { Sample } from './sample';

export default {
  label: 'Regular',
  mode: 'regular',
  fill: (db, moment) =>
    addMedicationHistory(db, moment, 120, [
      {
        name: 'Levothyroxine',
        strength: 75,
        unit: 'mcg',
        times: ['06:30'],
        stock: 64,
        refillThreshold: 14,
        notes: 'Before breakfast',
      },
      {
        name: 'Metformin',
        strength: 500,
        times: ['08:00', '19:00'],
        stock: 86,
        refillThreshold: 20,
        notes: 'With a meal',
      },
      { name: 'Ramipril', strength: 5, form: 'capsule', doseUnit: 'capsule', stock: 6, refillThreshold: 7 },
      { name: 'Atorvastatin', strength: 20, times: ['22:00'], stock: 41, refillThreshold: 10 },
      {
        name: 'Alendronate',
        strength: 70,
        scheduleType: 'weekly',
        weekdays: [7],
        times: ['07:15'],
        stock: 7,
        refillThreshold: 2,
      },
    ]),
} satisfies Sample;
