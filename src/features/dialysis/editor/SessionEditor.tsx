import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { draftSchema, type SessionDraft } from '../../../core/dialysis/draft';
import { couldBeEarly } from '../../../core/dialysis/logInto';
import { HOUR } from '../../../core/time';
import { saveDraft, type SaveAnswers, type SaveOutcome } from '../../../db/sessionsChanges';
import {
  AfterPaint,
  Button,
  LeaveGuard,
  Page,
  useTypedResolver,
  useNotices,
  useRefusal,
} from '../../../design';
import { useWording } from '../../../i18n';
import { goBack, useMoment, useRuntime } from '../../../runtime';
import { sessionText } from '../sessionText';
import { firstMeasure } from './measures';
import { MeasurementCards } from './MeasurementCards';
import { JustEndedOffer } from './offers';
import type { Opening } from './opening';
import { OutcomeSheet } from './OutcomeSheet';
import { PlanCard } from './PlanCard';
import { StatusCard } from './StatusCard';
import { fieldOfIssue, readDraft, toValues, type SessionValues } from './values';

export function SessionEditor({ saved, draft, lastFillMl, extendedSeries }: Opening): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const runtime = useRuntime();
  const { newId } = runtime.services.device;
  const moment = useMoment();
  const notices = useNotices();
  const refuse = useRefusal();

  // Fixed on opening, so that the cards do not change places under the finger.
  const [{ id, defaultValues, logging, focus }] = useState(() => ({
    id: saved?.id ?? newId(),
    defaultValues: toValues(draft, format),
    logging: saved !== null && saved.scheduledStart <= moment.now + HOUR,
    focus: saved && firstMeasure(saved, moment.now),
  }));
  const [outcome, setOutcome] = useState<SaveOutcome | null>(null);
  const [finished, setFinished] = useState(false);
  const form = useForm<SessionValues, unknown, SessionDraft>({
    defaultValues,
    resolver: useTypedResolver(
      () => draftSchema(saved, moment),
      wording,
      (values: SessionValues, read) => readDraft(values, read, wording),
      fieldOfIssue,
    ),
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  // Rules span fields, so after a refused save a change to one field can clear another's error.
  useEffect(() => {
    if (isSubmitted)
      return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, isSubmitted]);

  function show(result: SaveOutcome): void {
    setOutcome(result);
    if (result.kind === 'timeTaken') {
      form.setError('time', { message: t('dialysis.problems.timeTaken') }, { shouldFocus: true });
      return notices.fail(t('common.checkFields'));
    }
    Keyboard.dismiss();
    if (result.kind !== 'saved' || result.pressures.length > 0) return;
    const { count } = result;
    notices.confirm(count > 1 ? t('dialysis.savedMany', { count }) : t('dialysis.saved'));
    setFinished(true);
  }

  const save = (answers?: SaveAnswers): Promise<unknown> =>
    form.handleSubmit(
      (typed) =>
        runtime
          .write((db, at) => saveDraft(db, { id, draft: typed, newId, extendedSeries, ...answers }, at))
          .then(show, () => notices.fail(t('common.saveFailed'))),
      refuse,
    )();

  const mayHaveEnded = !saved || couldBeEarly(saved, moment.now);
  const plan = <PlanCard form={form} isNew={!saved} />;
  return (
    <Page
      title={t(logging ? 'dialysis.log' : saved ? 'dialysis.edit' : 'dialysis.add')}
      subtitle={saved ? sessionText(saved, moment, wording) : undefined}
      onBack={goBack}
      footer={<Button label={t('common.save')} onPress={() => save()} />}
    >
      {!logging && plan}
      {mayHaveEnded && <JustEndedOffer form={form} />}
      <MeasurementCards form={form} focus={focus} lastFillMl={lastFillMl} />
      <AfterPaint>
        <StatusCard form={form} saved={saved} />
        {logging && plan}
      </AfterPaint>
      {outcome && !finished && (
        <OutcomeSheet
          outcome={outcome}
          onAnswer={save}
          onClose={() => (outcome.kind === 'saved' ? setFinished(true) : setOutcome(null))}
        />
      )}
      <LeaveGuard dirty={isDirty} saved={finished} onSaved={goBack} />
    </Page>
  );
}
