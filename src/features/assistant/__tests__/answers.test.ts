import { readFileSync } from 'node:fs';
import { session } from '../../../../test/builders';
import { startPhone } from '../../../../test/phone';
import { KNOWLEDGE } from '../../../content/knowledge';
import { createMatcher } from '../../../core/assistant';
import { instantAt } from '../../../core/time';
import { currentMedications } from '../../../db/medications';
import { saveSessions } from '../../../db/sessions';
import { plainText } from '../../../design/markdown/escape';
import { answerQuestion } from '../answers';

const knowledge = JSON.parse(readFileSync(KNOWLEDGE.en, 'utf8'));
const match = createMatcher(knowledge);

let phone;
beforeEach(async () => {
  phone = await startPhone();
});

/** The answer's lines, then the name of its button. */
async function ask(text) {
  const medications = await phone.runtime.read(currentMedications);
  const question = match(text, { mode: 'kidney', today: phone.runtime.moment.get().today, medications });
  const answer = await answerQuestion(phone.runtime, knowledge, question);
  return [...plainText(answer.text).replaceAll('\u00a0', ' ').split(/\n+/), answer.step];
}

function addSessions(byDate) {
  const rows = Object.entries(byDate).map(([date, fields]) =>
    session({
      id: date,
      scheduledStart: instantAt(date, '09:00', phone.clock.zone()),
      status: 'completed',
      ...fields,
    }),
  );
  return phone.write((db) => saveSessions(db, rows));
}

test.each([
  ['next-dose', 'addMedication'],
  ['today-doses', 'addMedication'],
  ['adherence', 'addMedication'],
  ['stock', 'addMedication'],
  ['medication-list', 'addMedication'],
  ['next-session', 'addSession'],
  ['completion-rate', 'addSession'],
  ['bp-average', 'addSession'],
  ['fluid-removed', 'addSession'],
  ['wellness-trend', 'addSession'],
  ['monthly-summary', 'addSession'],
])('with no records, %s says so and offers %s', async (entry, step) => {
  const answer = await ask(knowledge.entries[entry].question);
  expect(answer.slice(-2)).toEqual([expect.stringMatching(/^No |have not/), step]);
});

describe('about medications', () => {
  test('the next dose of a named medication, however far off', async () => {
    await phone.add();
    await phone.add({
      name: 'Leuprorelin',
      scheduleType: 'everyNDays',
      intervalDays: 84,
      startDate: '2027-01-01',
    });
    expect(await ask('when is my next dose')).toEqual([
      'Next dose: Monday, January 4, 2027, 8:00 AM',
      'Estradiol 2 mg: 1 tablet',
      'today',
    ]);
    expect(await ask('when is my next leuprorelin dose')).toContain(
      'Next dose: Friday, March 26, 2027, 8:00 AM',
    );
    await phone.openAt('2027-01-04 09:00');
    expect(await ask('when is my next dose')).toContain(
      'Due and not logged yet: Monday, January 4, 2027, 8:00 AM',
    );
  });

  test('a next dose that crowds the last one carries the warning', async () => {
    const id = await phone.add({ scheduleType: 'weekly', weekdays: [1] });
    await phone.log('2027-01-04');
    await phone.edit(id, { weekdays: [2] });
    expect(await ask('when is my next dose')).toContain(
      'Estradiol · The last dose was taken recently: Monday, January 4, 2027, 7:00 AM',
    );
  });

  test("today's doses are sorted by what is left to do", async () => {
    await phone.add({ times: ['08:00', '20:00'] });
    await phone.log('2027-01-04 08');
    expect(await ask('what do I take today')).toEqual([
      'Monday, January 4',
      'Doses taken today: 1 of 2',
      'Due',
      '8:00 PM · Estradiol 2 mg: 1 tablet',
      'Taken',
      '8:00 AM · Estradiol 2 mg: 1 tablet',
      'today',
    ]);
  });

  test('adherence honours a medication and a period', async () => {
    await phone.add({ times: ['08:00', '08:10', '08:20'] });
    await phone.add({ name: 'Ramipril', times: ['09:00'] });
    await phone.log('2027-01-04 08');
    await phone.log('2027-01-04 09', 'skipped');
    expect(await ask('my adherence')).toEqual([
      'Last 30 days · Dec 6 – Jan 4',
      'Adherence: 75%',
      'Taken: 3',
      'Skipped: 1',
      'Missed: 0',
      'history',
    ]);
    expect((await ask('my adherence for ramipril in the last 7 days')).slice(0, 2)).toEqual([
      'Last 7 days · Dec 29 – Jan 4',
      'Ramipril 2 mg · Adherence: 0%',
    ]);
    expect((await ask('my adherence last month')).slice(0, 2)).toEqual([
      'December 2026',
      'No doses were logged in this period.',
    ]);
  });

  test('stock puts what is low first', async () => {
    await phone.add();
    await phone.add({ name: 'Ramipril', stock: 4, refillThreshold: 5, doseAmount: 2 });
    expect(await ask('am I running low')).toEqual([
      'Low stock',
      'Ramipril 2 mg: 4 tablets · 2 doses left · Runs out: Jan 6, 2027',
      'Stock is not tracked',
      'Estradiol 2 mg',
      'medications',
    ]);
  });

  test('the list leaves out a deleted medication', async () => {
    await phone.add();
    await phone.remove(await phone.add({ name: 'Ramipril' }));
    expect(await ask('list my medications')).toEqual([
      'Estradiol 2 mg: 1 tablet',
      'Every day at 8:00 AM',
      'medications',
    ]);
  });
});

describe('about dialysis', () => {
  beforeEach(() =>
    addSessions({
      '2026-11-20': { status: 'missed' },
      '2026-12-21': {
        bpPreSys: 150,
        bpPreDia: 90,
        bpPostSys: 130,
        bpPostDia: 80,
        fluidRemovedMl: 2000,
        wellness: 4,
      },
      '2026-12-23': { bpPreSys: 170, bpPreDia: 80, fluidRemovedMl: 0, wellness: 3 },
      '2026-12-25': { status: 'missed' },
      '2027-01-02': { type: 'peritoneal', fillMl: 2000, drainMl: 1850 },
      '2027-01-05': { status: 'cancelled' },
      '2027-01-06': { status: 'planned' },
    }),
  );

  test('the next session is the next planned one', async () => {
    expect(await ask('next session')).toContain('Next session: Wednesday, January 6, 2027, 9:00 AM');
  });

  test('the completion rate shows its counts and honours a period', async () => {
    expect(await ask('completion rate')).toEqual([
      'Last 30 days · Dec 6 – Jan 4',
      'Completion rate: 75%',
      'Sessions completed: 3',
      'Sessions missed: 1',
      'The period before: 0%',
      'reports',
    ]);
    expect(await ask('completion rate for 90 days')).toContain('Completion rate: 60%');
  });

  test('blood pressure before and after have their own counts', async () => {
    expect((await ask('my average blood pressure')).slice(2, 4)).toEqual([
      'Before dialysis: 160/85 mmHg (2 readings)',
      'After dialysis: 130/80 mmHg (1 reading)',
    ]);
  });

  test('fluid is never pooled across the two types', async () => {
    expect((await ask('how much fluid was removed')).slice(1, -1)).toEqual([
      'Fluid removed by hemodialysis',
      'Total: 2,000 mL (2 sessions)',
      'Average per session: 1,000 mL',
      'Fluid removed by peritoneal dialysis',
      'Total: 150 mL retained (1 session)',
      'Average per session: 150 mL retained',
      'Average per day: 150 mL retained (1 fully logged day)',
    ]);
  });

  test('wellness has a trend only from six scores', async () => {
    expect((await ask('wellness trend')).slice(2, 4)).toEqual([
      'Average: 3.5 out of 5 (2 scores)',
      'A trend needs at least 6 scores.',
    ]);
    await addSessions(Object.fromEntries([27, 28, 29, 30].map((day) => [`2026-12-${day}`, { wellness: 2 }])));
    expect(await ask('wellness trend')).toContain('Your scores are going down.');
  });

  test('the summary covers this month unless another is named', async () => {
    expect((await ask('monthly summary')).slice(0, 2)).toEqual([
      'January 2027, so far',
      'Completion rate: 100%',
    ]);
    expect((await ask('summary for last month')).slice(0, 2)).toEqual([
      'December 2026',
      'Completion rate: 67%',
    ]);
  });
});
