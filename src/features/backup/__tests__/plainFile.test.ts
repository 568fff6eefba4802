import { backupPhone } from './backupPhone';
import { plainFile } from './plainFile';

const AT = '2027-01-04 11:00';

test('a file with only the required fields keeps its doses, and the schedule carries on from them', async () => {
  const phone = await backupPhone({ at: AT });
  await phone.imports(plainFile());
  const doses = await phone.doses();
  expect(doses.slice(0, 4).map(({ id, status }) => `${id} ${status}`)).toEqual([
    'd0 missed',
    'd1 skipped',
    'd2 taken',
    'd3 pending',
  ]);
  expect(doses).toHaveLength(2 + 14);
  expect(phone.pendingTimes()[0]).toBe('2027-01-05 08:00');
  expect(phone.runtime.settings.get()).toMatchObject({
    mode: 'hrt',
    language: 'en',
    disclaimerAcceptedAt: null,
    onboarded: false,
  });
});

test('optional fields may be null, and fields of other schedule types may hold anything', async () => {
  const [plain, padded] = [await backupPhone({ at: AT }), await backupPhone({ at: AT })];
  await plain.imports(plainFile({ sessions: [{}] }));
  const medication = {
    strength: null,
    stock: null,
    deletedAt: null,
    notes: null,
    intervalDays: 0,
    intervalHours: 8,
    weekdays: [0],
    cycleOnDays: 21,
  };
  await padded.imports(plainFile({ medication, sessions: [{ wellness: null, updatedAt: null }] }));
  expect(await padded.records()).toEqual(await plain.records());
});

test.each(['Europe/Paris', 'America/Los_Angeles', 'Asia/Kathmandu'])(
  'imported in %s, no day has two doses or none',
  async (zone) => {
    const phone = await backupPhone({ at: AT, zone });
    await phone.imports(plainFile());
    const doses = await phone.doses();
    expect(new Set(doses.map(({ localDate }) => localDate)).size).toBe(16);
    expect(doses).toHaveLength(16);
    expect(phone.pendingTimes()[0]).toBe('2027-01-05 08:00');
  },
);

test('an hourly schedule stays in step with its doses in another zone', async () => {
  const phone = await backupPhone({ at: '2027-01-04 04:30', zone: 'Europe/Paris' });
  const medication = { scheduleType: 'everyNHours', intervalHours: 8, times: ['08:00', '16:00'] };
  await phone.imports(
    plainFile({
      medication,
      doses: [
        ['01-04 08:00', 'taken'],
        ['01-04 16:00', 'pending'],
      ],
    }),
  );
  expect(await phone.day('2027-01-04')).toEqual(['02:00 taken', '10:00 pending', '18:00 pending']);
});

test('a later file, with its own ids for doses that the phone has made meanwhile, doubles none', async () => {
  const phone = await backupPhone({ at: AT });
  await phone.imports(plainFile({ doses: [['01-04 08:00', 'taken']] }));
  await phone.openAt('2027-01-06 09:00');
  await phone.log('2027-01-06');
  const later = plainFile({
    doses: [
      ['01-04 08:00', 'taken'],
      ['01-05 08:00', 'taken'],
      ['01-06 08:00', 'missed'],
      ['01-07 08:00', 'pending'],
    ],
  });
  await phone.imports({ ...later, exportedAt: '2027-01-06T09:00:00Z' }, 'merge');
  expect(
    (await phone.doses()).slice(0, 5).map(({ localDate, status }) => `${localDate.slice(8)} ${status}`),
  ).toEqual(['04 taken', '05 taken', '06 taken', '07 pending', '08 pending']);
});

test('a dose listed under two ids is due once', async () => {
  const phone = await backupPhone({ at: AT });
  const twice = (at, status) => [
    [at, 'pending'],
    [at, status],
  ];
  await phone.imports(
    plainFile({ doses: [...twice('01-04 08:00', 'taken'), ...twice('01-05 08:00', 'pending')] }),
  );
  expect([await phone.day('2027-01-04'), await phone.day('2027-01-05')]).toEqual([
    ['08:00 taken'],
    ['08:00 pending'],
  ]);
});

test('with no updatedAt, a completed session beats a missed one whichever is merged first', async () => {
  const files = [{ status: 'missed' }, { status: 'completed', wellness: 4 }].map((one) =>
    plainFile({ sessions: [one] }),
  );
  for (const order of [files, [...files].reverse()]) {
    const phone = await backupPhone({ at: AT });
    for (const file of order) await phone.imports(file, 'merge');
    expect((await phone.records()).sessions).toMatchObject([{ status: 'completed', wellness: 4 }]);
  }
});

test('an hourly schedule from 1950 makes only the coming two weeks', async () => {
  const phone = await backupPhone({ at: AT });
  const long = '1950-01-02T00:00:00Z';
  const medication = {
    scheduleType: 'everyNHours',
    intervalHours: 1,
    startDate: '1950-01-01',
    openFrom: '1950-01-01',
    createdAt: long,
    updatedAt: long,
  };
  await phone.imports({ ...plainFile({ medication, doses: [] }), exportedAt: long });
  expect(await phone.doses()).toHaveLength(14 * 24);
});

test('the notification permission comes from the phone, never from the file', async () => {
  const phone = await backupPhone({ at: AT });
  phone.reminders.state = 'denied';
  await phone.imports(plainFile());
  expect(phone.runtime.reminders.status.get().permission).toBe('denied');
  expect(phone.pendingTimes()).toEqual([]);
});
