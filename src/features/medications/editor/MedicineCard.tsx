import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DOSE_UNITS,
  FORMS,
  STRENGTH_UNITS,
  USUAL_DOSE_UNIT,
  knownForm,
} from '../../../core/medications/medication';
import { Card, CardHeading, FormChoices, FormNumber, FormSelect, Row } from '../../../design';
import { formText, useWording } from '../../../i18n';
import { NameField } from './NameField';
import type { MedicationForm } from './values';

export function MedicineCard({ form }: { form: MedicationForm }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { control, setValue } = form;
  const forms = new Set([...FORMS, useWatch({ control, name: 'form' })].filter(Boolean));
  return (
    <Card>
      <CardHeading icon={Pill} title={t('editor.medicine')} />
      <NameField form={form} />
      <Row wrap align="start">
        <FormNumber
          half
          control={control}
          name="strength"
          label={t('editor.strength')}
          placeholder={t('common.optional')}
        />
        <FormSelect
          half
          control={control}
          name="unit"
          label={t('editor.unit')}
          options={STRENGTH_UNITS.map((value) => ({ value, label: t(`strengthUnit.${value}`) }))}
        />
      </Row>
      <FormChoices
        control={control}
        name="form"
        label={t('editor.form')}
        options={[...forms].map((value) => ({ value, label: formText(value, wording) }))}
        onChosen={(chosen) => setValue('doseUnit', USUAL_DOSE_UNIT[knownForm(chosen) ?? 'other'])}
      />
      <Row wrap align="start">
        <FormNumber half control={control} name="doseAmount" label={t('editor.doseAmount')} />
        <FormSelect
          half
          control={control}
          name="doseUnit"
          label={t('editor.doseUnit')}
          options={[...DOSE_UNITS, null].map((value) => ({ value, label: t(`doseUnit.${value ?? 'none'}`) }))}
        />
      </Row>
    </Card>
  );
}
