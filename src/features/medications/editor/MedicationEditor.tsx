import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { Medication, MedicationInput } from '../../../core/medications/medication';
import { medicationSchema } from '../../../core/medications/schema';
import { addMedication, editMedication } from '../../../db/medicationChanges';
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
import { goBack, useMoment, useRuntime, useSettings, useWrite } from '../../../runtime';
import { ExtrasCards } from './ExtrasCards';
import { MedicineCard } from './MedicineCard';
import { ScheduleCard } from './ScheduleCard';
import { fieldOfIssue, readMedication, toValues, type MedicationForm, type MedicationValues } from './values';

interface Props {
  /** The medication to edit. Without one the editor adds. */
  medication?: Medication;
  /** What a new medication starts from. */
  draft?: Partial<MedicationInput>;
  /** Drawn above the fields. `fillIn` sets some of them and keeps the rest. */
  above?(form: MedicationForm, fillIn: (known: Partial<MedicationInput>) => void): ReactNode;
  onSaved?(): void;
}

export function MedicationEditor({
  medication,
  draft = { doseAmount: 1 },
  above,
  onSaved = goBack,
}: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { device } = useRuntime().services;
  const { today } = useMoment();
  const { remindByDefault } = useSettings();
  const write = useWrite();
  const notices = useNotices();
  const refuse = useRefusal();

  const [id] = useState(() => medication?.id ?? device.newId());
  const [defaultValues] = useState(() => toValues(medication ?? draft, today, remindByDefault, format));
  const [saved, setSaved] = useState(false);
  const form = useForm<MedicationValues, unknown, MedicationInput>({
    defaultValues,
    resolver: useTypedResolver(() => medicationSchema, wording, readMedication, fieldOfIssue),
  });
  const { isDirty } = useFormState({ control: form.control });

  function fillIn(known: Partial<MedicationInput>): void {
    const typed = Object.entries(toValues(known, today, remindByDefault, format));
    const changes = Object.fromEntries(typed.filter(([field]) => field in known));
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  async function save(input: MedicationInput): Promise<void> {
    const stock = form.getValues('stock') === defaultValues.stock ? undefined : input.stock;
    const done = await write((db, moment) =>
      medication ? editMedication(db, id, { ...input, stock }, moment) : addMedication(db, id, input, moment),
    );
    if (done) notices.confirm(t('editor.saved', { name: input.name }));
    setSaved(done);
  }

  return (
    <Page
      title={t(medication ? 'medication.edit' : 'medication.add')}
      onBack={goBack}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(save, refuse)} />}
    >
      {above?.(form, fillIn)}
      <MedicineCard form={form} />
      <AfterPaint>
        <ScheduleCard form={form} saved={medication} />
        <ExtrasCards form={form} />
      </AfterPaint>
      <LeaveGuard dirty={isDirty} saved={saved} onSaved={onSaved} />
    </Page>
  );
}
