import { ADHERENCE_DAYS, adherenceOf } from '../../../core/doses/adherence';
import { agendaOf, type AgendaItem } from '../../../core/doses/agenda';
import {
  crowdedBy,
  needsRefill,
  nextDose,
  runOutDate,
  soonestDose,
  type Course,
} from '../../../core/doses/course';
import { DOSE_STATUSES } from '../../../core/doses/dose';
import { groupBy } from '../../../core/lists';
import type { Medication } from '../../../core/medications/medication';
import { dosesLeft } from '../../../core/medications/stock';
import { rangeOf } from '../../../core/reports/period';
import { timeAt, type DateRange } from '../../../core/time';
import { loadCourses } from '../../../db/courses';
import { countDoses } from '../../../db/doses';
import { amountText, doseLine, medicationTitle, scheduleText } from '../../../i18n';
import { RECORDS, type Runtime } from '../../../runtime/runtime';
import { datedText, periodText, type Answerer, type Asked, type Finding, type RecordAnswer } from './answer';

/** Shares the screens' query, so the database is read only if something has changed since. */
function currentCourses({ queries, read }: Runtime): Promise<Course[]> {
  return queries.fetchQuery({ queryKey: [RECORDS, 'courses'], queryFn: () => read(loadCourses) });
}

/** Answers about the medications that the question names, or about all of them. */
function aboutCourses(answer: (courses: Course[], asked: Asked) => RecordAnswer): Answerer {
  return async (runtime, asked) => {
    const all = await currentCourses(runtime);
    if (all.length === 0)
      return { findings: [{ headline: asked.wording.t('answer.noMedications') }], step: 'addMedication' };
    const named = all.filter(({ medication }) => asked.medicationIds.includes(medication.id));
    return answer(named.length > 0 ? named : all, asked);
  };
}

function sideBySide(parts: (string | null)[], { wording }: Asked): string {
  return parts
    .filter((part) => part !== null)
    .reduce((first, second) => wording.t('common.pair', { first, second }));
}

/** Today's warning for a next dose that falls too soon after the last one taken. */
function crowdingWarnings(courses: Course[], asked: Asked): Finding[] {
  const { moment, wording } = asked;
  return courses.flatMap((course) => {
    const dose = nextDose(course, moment);
    const takenAt = dose && crowdedBy(course, dose, Math.max(moment.now, dose.scheduledAt));
    if (!takenAt) return [];
    const warning = wording.t('dose.lastTaken', { when: datedText(takenAt, asked) });
    return { headline: sideBySide([course.medication.name, warning], asked) };
  });
}

export const answerNextDose = aboutCourses((courses, asked) => {
  const { moment, wording } = asked;
  const { t } = wording;
  const groups = asked.medicationIds.length > 1 ? courses.map((course) => [course]) : [courses];
  const findings = groups.flatMap((group): Finding[] => {
    const next = soonestDose(group, moment);
    if (!next) return [];
    return [
      {
        headline: t(next.at < moment.now ? 'answer.overdueDose' : 'answer.nextDose', {
          when: datedText(next.at, asked),
        }),
        lines: next.medications.map((medication) => doseLine(medication, wording)),
      },
      ...crowdingWarnings(
        group.filter(({ medication }) => next.medications.includes(medication)),
        asked,
      ),
    ];
  });
  return findings.length > 0
    ? { findings, step: 'today' }
    : { findings: [{ headline: t('answer.noNextDose') }], step: 'medications' };
});

function agendaLine({ course, dose }: AgendaItem, asked: Asked): string {
  const { moment, wording } = asked;
  const isToday = dose.localDate === moment.today;
  return sideBySide(
    [
      isToday
        ? wording.format.time(timeAt(dose.scheduledAt, moment.zone))
        : datedText(dose.scheduledAt, asked),
      doseLine({ ...course.medication, doseAmount: dose.amount, doseUnit: dose.doseUnit }, wording),
    ],
    asked,
  );
}

export const answerTodayDoses = aboutCourses((courses, asked) => {
  const { moment } = asked;
  const { t, format } = asked.wording;
  const items = agendaOf(courses, moment).flatMap((slot) => slot.items);
  const todays = items.filter(({ dose }) => dose.localDate === moment.today);
  const taken = todays.filter(({ dose }) => dose.status === 'taken').length;
  const stillDue = courses.filter((course) =>
    items.some((item) => item.course === course && item.dose.status === 'pending'),
  );
  const names =
    asked.medicationIds.length > 0 ? format.list(courses.map(({ medication }) => medication.name)) : null;
  return {
    covers: sideBySide([names, format.date(moment.today, 'long')], asked),
    findings: [
      {
        headline:
          todays.length > 0 ? t('answer.dosesToday', { taken, total: todays.length }) : t('today.nothingDue'),
      },
      ...DOSE_STATUSES.map((status) => ({
        headline: t(`dose.status.${status}`),
        lines: items.filter(({ dose }) => dose.status === status).map((item) => agendaLine(item, asked)),
      })).filter(({ lines }) => lines.length > 0),
      ...crowdingWarnings(stillDue, asked),
    ],
    step: 'today',
  };
});

function stockLine(course: Course, asked: Asked): string {
  const { moment, wording } = asked;
  const { t, format } = wording;
  const { medication } = course;
  const name = medicationTitle(medication, wording);
  if (medication.stock === null) return name;
  const amount = amountText(medication.stock, medication.doseUnit, wording);
  const runsOut = runOutDate(course, moment);
  return sideBySide(
    [
      t('medication.nameAndAmount', { name, amount }),
      t('stock.dosesLeft', { count: dosesLeft(medication) ?? 0 }),
      runsOut && t('stock.runsOut', { day: format.date(runsOut) }),
    ],
    asked,
  );
}

const STOCK_LEVELS = ['stock.low', 'answer.stockFine', 'stock.untracked'] as const;

export const answerStock = aboutCourses((courses, asked) => {
  const byLevel = groupBy(courses, ({ medication }): (typeof STOCK_LEVELS)[number] => {
    if (medication.stock === null) return 'stock.untracked';
    return needsRefill(medication, asked.moment.today) ? 'stock.low' : 'answer.stockFine';
  });
  const findings = STOCK_LEVELS.filter((level) => byLevel.has(level)).map((level) => ({
    headline: asked.wording.t(level),
    lines: byLevel.get(level)?.map((course) => stockLine(course, asked)),
  }));
  return { findings, step: 'medications' };
});

export const answerMedicationList = aboutCourses((courses, { moment, wording }) => ({
  findings: courses.map((course) => ({
    headline: doseLine(course.medication, wording),
    lines: [
      nextDose(course, moment) ? scheduleText(course.medication, wording) : wording.t('medication.finished'),
    ],
  })),
  step: 'medications',
}));

async function adherenceFinding(
  runtime: Runtime,
  dates: DateRange,
  asked: Asked,
  only?: Medication,
): Promise<Finding> {
  const { t, format } = asked.wording;
  const adherence = adherenceOf(await runtime.read((db) => countDoses(db, dates, only?.id)));
  const name = only ? medicationTitle(only, asked.wording) : null;
  if (adherence.percent === null) return { headline: sideBySide([name, t('answer.noLogs')], asked) };
  return {
    headline: sideBySide(
      [name, t('answer.labelled', { label: t('adherence.title'), value: format.percent(adherence.percent) })],
      asked,
    ),
    lines: (['taken', 'skipped', 'missed'] as const).map((status) =>
      t('answer.labelled', { label: t(`dose.status.${status}`), value: adherence[status] }),
    ),
  };
}

export const answerAdherence: Answerer = async (runtime, asked) => {
  const period = asked.period ?? { days: ADHERENCE_DAYS };
  const dates = rangeOf(period, asked.moment.today);
  const all = (await currentCourses(runtime)).map(({ medication }) => medication);
  const named = all.filter(({ id }) => asked.medicationIds.includes(id));
  const findings: Finding[] = [];
  for (const medication of named) findings.push(await adherenceFinding(runtime, dates, asked, medication));
  if (named.length === 0) findings.push(await adherenceFinding(runtime, dates, asked));
  const firstStep = all.length > 0 ? 'today' : 'addMedication';
  return {
    covers: periodText(period, asked),
    findings,
    step: findings.some(({ lines }) => lines) ? 'history' : firstStep,
  };
};
