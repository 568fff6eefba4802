import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { MAX_TIMES_A_DAY } from '../../../core/medications/schema';
import { Button, FormTime, IconButton, Row } from '../../../design';
import { useWording } from '../../../i18n';
import type { MedicationForm } from './values';

export function TimesField({ form: { control } }: { form: MedicationForm }): ReactNode {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const several = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => (
        <FormTime
          key={id}
          control={control}
          name={`times.${index}.time`}
          label={several ? t('editor.timeNumbered', { number: index + 1 }) : t('editor.time')}
        >
          {several && (
            <IconButton
              kind="plain"
              icon={X}
              label={t('editor.removeTime', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </FormTime>
      ))}
      {fields.length < MAX_TIMES_A_DAY && (
        <Row>
          <Button
            compact
            kind="tinted"
            icon={Plus}
            label={t('editor.addTime')}
            onPress={() => append({ time: '' })}
          />
        </Row>
      )}
    </>
  );
}
