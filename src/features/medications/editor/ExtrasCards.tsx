import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, CardHeading, FormNumber, FormText, FormToggle } from '../../../design';
import { useWording } from '../../../i18n';
import type { MedicationForm } from './values';

export function ExtrasCards({ form: { control } }: { form: MedicationForm }): ReactNode {
  const { t } = useWording();
  const doseUnit = useWatch({ control, name: 'doseUnit' });
  const counted = {
    control,
    placeholder: t('common.optional'),
    unit: doseUnit ? t(`doseUnit.${doseUnit}`) : undefined,
  };
  return (
    <>
      <Card>
        <CardHeading icon={Package} title={t('stock.title')} />
        <FormNumber {...counted} name="stock" label={t('editor.stock')} />
        <FormNumber
          {...counted}
          name="refillThreshold"
          label={t('editor.threshold')}
          hint={t('editor.thresholdHint')}
        />
      </Card>
      <Card>
        <FormToggle
          control={control}
          name="remindersOn"
          label={t('editor.reminders')}
          hint={t('editor.remindersHint')}
        />
        <FormText
          multiline
          control={control}
          name="notes"
          label={t('common.notes')}
          placeholder={t('common.optional')}
        />
      </Card>
    </>
  );
}
