import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormNumber } from '../../../design';
import { useWording } from '../../../i18n';
import { MEASURES, NEXT_MEASURE } from './measures';
import type { Measure, SessionForm } from './values';

export interface MeasureProps {
  form: SessionForm;
  /** The field that opens with the keypad. */
  focus: Measure | null;
}

export function MeasureField({ form, focus, name }: MeasureProps & { name: Measure }): ReactNode {
  const { t, format } = useWording();
  const { control } = form;
  const next = NEXT_MEASURE[useWatch({ control, name: 'type' })][name];
  const measure = MEASURES[name];
  const label = t(`dialysis.field.${measure.label}`);
  return (
    <FormNumber
      half
      control={control}
      name={name}
      label={label}
      aria-label={'side' in measure ? format.list([label, t(`dialysis.field.${measure.side}`)]) : label}
      unit={t(`dialysis.unit.${measure.unit}`)}
      whole={measure.unit !== 'kg'}
      autoFocus={focus === name}
      enterKeyHint={next ? 'next' : 'done'}
      blurOnSubmit={!next}
      onSubmitEditing={next && (() => form.setFocus(next))}
    />
  );
}
