import type { PropsWithChildren, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { parseNumber } from '../../core/numbers';
import type { LocalDate } from '../../core/time';
import { readDate, readTime, typedDate, useWording } from '../../i18n';
import { Chip } from '../components/Choices';
import { Row } from '../components/Layout';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerButton } from './PickerButton';
import { TextBox, type TextBoxProps } from './TextBox';

export interface Bound<Values extends FieldValues, Output, Name> extends Omit<LabelledProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

type TextProps<Values extends FieldValues, Output> = Bound<Values, Output, FieldPathByValue<Values, string>> &
  TextBoxProps;

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  half,
  below,
  ...rest
}: PropsWithChildren<TextProps<Values, Output>> & { below?: ReactNode }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} half={half} error={error?.message}>
      <TextBox
        {...rest}
        ref={ref}
        label={label}
        value={value}
        invalid={error !== undefined}
        onChangeText={onChange}
      />
      {below}
    </Labelled>
  );
}

/** Holds the number as typed. When it can be read two ways, it offers both. */
export function FormNumber<Values extends FieldValues, Output>({
  whole,
  ...rest
}: TextProps<Values, Output> & { whole?: boolean }): ReactNode {
  const { format } = useWording();
  const { field } = useController({ control: rest.control, name: rest.name });
  const parsed = parseNumber(field.value, { locale: format.locale, whole });
  const readings = parsed.kind === 'ambiguous' && (
    <Row wrap>
      {[parsed.asDecimal, parsed.asThousands].map(format.typedNumber).map((text) => (
        <Chip key={text} label={text} onPress={() => field.onChange(text)} />
      ))}
    </Row>
  );
  return <FormText inputMode={whole ? 'numeric' : 'decimal'} {...rest} below={readings} />;
}

/** Holds the date as typed and spells it out below. `today` is where the picker opens when it is empty. */
export function FormDate<Values extends FieldValues, Output>({
  today,
  hint,
  ...rest
}: TextProps<Values, Output> & { today: LocalDate }): ReactNode {
  const { format } = useWording();
  const { field } = useController({ control: rest.control, name: rest.name });
  const date = readDate(field.value, format);
  return (
    <FormText keyboardType="numbers-and-punctuation" {...rest} hint={date ? format.date(date, 'full') : hint}>
      <PickerButton
        mode="date"
        label={rest.label}
        value={date ?? today}
        onChange={(picked) => field.onChange(typedDate(picked, format))}
      />
    </FormText>
  );
}

export function FormTime<Values extends FieldValues, Output>({
  children,
  ...rest
}: PropsWithChildren<TextProps<Values, Output>>): ReactNode {
  const { format } = useWording();
  const { field } = useController({ control: rest.control, name: rest.name });
  return (
    <FormText keyboardType="numbers-and-punctuation" {...rest}>
      <PickerButton
        mode="time"
        label={rest.label}
        value={readTime(field.value ?? '', format) ?? '08:00'}
        onChange={(picked) => field.onChange(format.time(picked))}
      />
      {children}
    </FormText>
  );
}
