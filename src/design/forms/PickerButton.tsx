import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { createContext, use, useState, type ReactNode } from 'react';
import { useWording, uses24Hours } from '../../i18n';
import type { Picker, PickerProps } from '../../services/picker/picker';
import { Button, IconButton } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useDark } from '../theme';

export const PickerContext = createContext<Picker | null>(null);

/** Opens the system's date or time picker. */
export function PickerButton({
  mode,
  label,
  value,
  onChange,
}: Pick<PickerProps, 'mode' | 'label' | 'value' | 'onChange'>): ReactNode {
  const { t, format } = useWording();
  const picker = use(PickerContext);
  const dark = useDark();
  const [draft, setDraft] = useState<string | null>(null);

  const close = (): void => setDraft(null);
  const choose = (chosen: string): void => {
    close();
    onChange(chosen);
  };
  const view = picker && draft !== null && (
    <picker.View
      mode={mode}
      label={label}
      value={draft}
      locale={format.locale}
      uses24Hours={uses24Hours(format)}
      dark={dark}
      onChange={picker.inline ? setDraft : choose}
      onCancel={close}
    />
  );

  return (
    <>
      <IconButton
        kind="plain"
        icon={mode === 'date' ? Calendar : Clock}
        label={t(mode === 'date' ? 'common.pickDate' : 'common.pickTime')}
        onPress={() => setDraft(value)}
      />
      {view && picker.inline ? (
        <Sheet title={label} onClose={close}>
          {view}
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      ) : (
        view
      )}
    </>
  );
}
