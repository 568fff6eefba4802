/** A file with only the required fields, as another program would write it at 10:00 on January 4 in Vietnam. */
export function plainFile({ medication = {}, doses = USUAL_DOSES, sessions = [] } = {}) {
  return {
    version: 1,
    exportedAt: '2027-01-04T03:00:00Z',
    profile: {
      mode: 'hrt',
      language: 'en-GB',
      disclaimerAcceptedAt: '2026-12-01T00:00:00Z',
      notificationsAllowed: true,
    },
    medications: [
      {
        id: 'm1',
        name: 'Estradiol',
        unit: 'mg',
        form: 'tablet',
        doseAmount: 1,
        scheduleType: 'dailyTimes',
        times: ['08:00'],
        startDate: '2027-01-02',
        remindersOn: true,
        notes: '',
        createdAt: '2027-01-01T00:00:00Z',
        updatedAt: '2027-01-01T00:00:00Z',
        ...medication,
      },
    ],
    doseEvents: doses.map(([at, status], index) => ({
      id: `d${index}`,
      medicationId: 'm1',
      scheduledAt: new Date(`2027-${at.replace(' ', 'T')}:00+07:00`).toISOString(),
      status,
      amount: 1,
    })),
    sessions: sessions.map((fields, index) => ({
      id: `s${index}`,
      type: 'hemo',
      scheduledStart: '2027-01-02T07:00:00+07:00',
      durationMin: 240,
      status: 'planned',
      reminderOn: true,
      reminderLeadMin: 60,
      notes: '',
      source: 'manual',
      ...fields,
    })),
  };
}

const USUAL_DOSES = [
  ['01-02 08:00', 'missed'],
  ['01-03 08:00', 'skipped'],
  ['01-04 08:00', 'taken'],
  ['01-05 08:00', 'pending'],
];
