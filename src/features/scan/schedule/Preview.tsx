import Bell from 'lucide-react-native/icons/bell';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import {
  answersSchema,
  objectionTo,
  previewOf,
  type Questions,
  type Reading,
} from '../../../core/recognition';
import { sessionsAround } from '../../../db/sessions';
import { addPlannedSessions } from '../../../db/sessionsChanges';
import {
  Banner,
  Button,
  Card,
  createReader,
  LeaveGuard,
  Loaded,
  Page,
  Text,
  useTypedResolver,
  useNotices,
  useRefusal,
} from '../../../design';
import { useWording } from '../../../i18n';
import { goBack, useMoment, useRecords, useRuntime, useSettings, useWrite } from '../../../runtime';
import type { Photo } from '../../../services/scanner/scanner';
import { PhotoView } from '../capture/PhotoView';
import { QuestionsCard } from './QuestionsCard';
import { SessionChoices, type Choice } from './SessionChoices';
import { firstValues, readAnswers, type AnswersForm } from './values';

interface Props {
  photo: Photo;
  reading: Reading;
  questions: Questions;
  onRescan(): void;
}

/** Creates the chosen sessions with their reminders on, and tells whether that worked. */
function useAddSessions(): (chosen: Choice[]) => Promise<boolean> {
  const { t } = useWording();
  const { newId } = useRuntime().services.device;
  const { sessionLeadMin } = useSettings();
  const write = useWrite();
  const notices = useNotices();
  return async (chosen) => {
    if (chosen.length === 0) {
      notices.fail(t('scan.schedule.noneChosen'));
      return false;
    }
    const plans = chosen.map(({ slot }) => ({ ...slot, reminderOn: true, reminderLeadMin: sessionLeadMin }));
    let count = 0;
    const done = await write(async (db, moment) => {
      count = await addPlannedSessions(db, plans, { source: 'scan', newId }, moment);
    });
    if (done) notices.confirm(t('scan.schedule.added', { count }));
    return done;
  };
}

export function Preview({ photo, reading, questions, onRescan }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const showValidationErrors = useRefusal();
  const addSessions = useAddSessions();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [saved, setSaved] = useState(false);

  const form: AnswersForm = useForm({
    defaultValues: firstValues(questions, format),
    resolver: useTypedResolver(() => answersSchema(questions), wording, readAnswers),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const answers = useWatch({ control, compute: (values) => readAnswers(values, createReader(wording)) });

  const { rows, truncated } = previewOf(reading, answers, format.locale, moment);
  const slots = rows.map(({ slot }) => slot);
  const existing = useRecords(['sessionsAround', slots[0], slots.at(-1)], (db) => sessionsAround(db, slots));
  const choices = rows.map((row): Choice => {
    const objection = objectionTo(row, existing.data ?? [], moment);
    return { ...row, objection, ticked: ticks[row.key] ?? !objection };
  });
  const chosen = choices.filter(({ ticked, time }) => ticked && time);

  return (
    <Page
      title={t('scan.schedule.title')}
      onBack={goBack}
      footer={
        <Button
          label={chosen.length > 0 ? t('scan.schedule.add', { count: chosen.length }) : t('common.continue')}
          onPress={form.handleSubmit(async () => setSaved(await addSessions(chosen)), showValidationErrors)}
        />
      }
    >
      <Card>
        <PhotoView photo={photo} />
        <Text size="caption" color="muted">
          {t('scan.schedule.compare')}
        </Text>
      </Card>
      <QuestionsCard form={form} questions={questions} />
      {truncated && <Banner tone="caution" icon={TriangleAlert} body={t('scan.schedule.truncated')} />}
      <Loaded query={existing}>
        {() => <SessionChoices choices={choices} onTick={(key, on) => setTicks({ ...ticks, [key]: on })} />}
      </Loaded>
      <Banner icon={Bell} body={t('scan.schedule.remindersOn')} />
      <Button kind="plain" icon={ScanText} label={t('scan.again')} onPress={onRescan} />
      <LeaveGuard dirty={isDirty || Object.keys(ticks).length > 0} saved={saved} onSaved={goBack} />
    </Page>
  );
}
