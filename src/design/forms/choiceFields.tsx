import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useWording } from '../../i18n';
import { Chip, Choices, type Option } from '../components/Choices';
import { Row } from '../components/Layout';
import { Sheet } from '../components/Sheet';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { themed, useColors } from '../theme';
import { corner } from '../tokens';
import { Labelled } from './Labelled';
import type { Bound } from './typedFields';

interface OneOfProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> extends Bound<
  Values,
  Output,
  Name
> {
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

export function FormChoices<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  onChosen,
  ...frame
}: OneOfProps<Values, Output, Name> & { onChosen?(value: FieldPathValue<Values, Name>): void }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const choose = (chosen: FieldPathValue<Values, Name>): void => {
    onChange(chosen);
    onChosen?.(chosen);
  };
  return (
    <Labelled {...frame} error={fieldState.error?.message}>
      <Choices ref={ref} label={frame.label} options={options} value={value} onChange={choose} />
    </Labelled>
  );
}

/** Shows the chosen option in a box, and the others in a sheet. */
export function FormSelect<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...frame
}: OneOfProps<Values, Output, Name>): ReactNode {
  const { format } = useWording();
  const { field } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = options.find(({ value }) => value === field.value)?.label ?? '';
  const choose = (chosen: FieldPathValue<Values, Name>): void => {
    field.onChange(chosen);
    setOpen(false);
  };
  return (
    <Labelled {...frame}>
      <Tap label={format.list([frame.label, shown])} onPress={() => setOpen(true)} style={useStyles().select}>
        <Text>{shown}</Text>
        <ChevronDown size={20} color={useColors().muted} />
      </Tap>
      {open && (
        <Sheet title={frame.label} onClose={() => setOpen(false)}>
          <Choices label={frame.label} options={options} value={field.value} onChange={choose} />
        </Sheet>
      )}
    </Labelled>
  );
}

/** Holds ISO weekdays. */
export function FormWeekdays<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: Bound<Values, Output, FieldPathByValue<Values, number[]>>): ReactNode {
  const { format } = useWording();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: number[] = value;
  return (
    <Labelled {...frame} error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={frame.label}>
        {format.week.map((day, index) => (
          <Chip
            key={day}
            ref={index === 0 ? ref : undefined}
            role="checkbox"
            label={format.weekday(day)}
            spoken={format.weekday(day, 'long')}
            selected={chosen.includes(day)}
            onPress={() =>
              void onChange(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day])
            }
          />
        ))}
      </Row>
    </Labelled>
  );
}

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Output, FieldPathByValue<Values, boolean>>): ReactNode {
  const { field } = useController({ control, name });
  return <Toggle label={label} hint={hint} value={field.value} onChange={(on) => void field.onChange(on)} />;
}

const useStyles = themed((colors) => ({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 50,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.field,
  },
}));
