import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { DOSE_STATUSES, type Dose, type DoseStatus } from '../../core/doses/dose';
import type { DoseAnswer } from '../../core/doses/log';
import type { Medication } from '../../core/medications/medication';
import { dateAt, instantAt, timeAt } from '../../core/time';
import { answerDoses } from '../../db/doseLog';
import {
  Button,
  FormChoices,
  FormDate,
  FormTime,
  Sheet,
  Text,
  useTypedResolver,
  useNotices,
  type Reader,
} from '../../design';
import { medicationTitle, typedDate, useWording, whenText } from '../../i18n';
import { useMoment, useRuntime, useWrite } from '../../runtime';

interface Values {
  status: DoseStatus;
  date: string;
  time: string;
}

interface Props {
  dose: Dose;
  medication: Medication;
  /** The status to start from, when not the dose's own. */
  status?: DoseStatus;
  onClose(): void;
}

function createAnswerSchema(): z.ZodType<DoseAnswer> {
  return z.object({ status: z.enum(DOSE_STATUSES), takenAt: z.number().optional() });
}

export function DoseLogSheet({ dose, medication, status = dose.status, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const { clock } = useRuntime().services;
  const write = useWrite();
  const notices = useNotices();

  function toAnswer(values: Values, read: Reader): DoseAnswer | null {
    if (values.status !== 'taken') return { status: values.status };
    const date = read.date('date', values.date) ?? read.refuse('date', t('problems.required'));
    const time = read.time('time', values.time) ?? read.refuse('time', t('problems.required'));
    if (!date || !time) return { status: 'taken' };
    const takenAt = instantAt(date, time, moment.zone);
    if (takenAt > clock.now()) read.refuse('time', t('problems.future'));
    return { status: 'taken', takenAt };
  }

  const shown = dose.takenAt ?? Math.min(dose.scheduledAt, moment.now);
  const { control, handleSubmit } = useForm<Values, unknown, DoseAnswer>({
    defaultValues: {
      status: status === 'pending' ? 'taken' : status,
      date: typedDate(dateAt(shown, moment.zone), format),
      time: format.time(timeAt(shown, moment.zone)),
    },
    resolver: useTypedResolver(createAnswerSchema, wording, toAnswer),
  });
  const choices: DoseStatus[] = ['taken', 'skipped', dose.scheduledAt > moment.now ? 'pending' : 'missed'];
  const taken = useWatch({ control, name: 'status' }) === 'taken';

  async function save(answer: DoseAnswer): Promise<void> {
    if (!(await write((db, at) => answerDoses(db, [dose.id], () => answer, at)))) return;
    notices.announce(
      t('dose.announced', { name: medication.name, status: t(`dose.status.${answer.status}`) }),
    );
    onClose();
  }

  return (
    <Sheet title={medicationTitle(medication, wording)} onClose={onClose}>
      <Text color="muted">{t('dose.dueAt', { when: whenText(dose.scheduledAt, moment, wording) })}</Text>
      <FormChoices
        control={control}
        name="status"
        label={t('history.status')}
        options={choices.map((value) => ({ value, label: t(`dose.status.${value}`) }))}
      />
      {taken && (
        <>
          <FormDate control={control} name="date" label={t('history.dateTaken')} today={moment.today} />
          <FormTime control={control} name="time" label={t('history.timeTaken')} />
        </>
      )}
      <Button label={t('common.save')} onPress={handleSubmit(save)} />
    </Sheet>
  );
}
