import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Session } from '../../../core/dialysis/session';
import { statusChoices } from '../../../core/dialysis/status';
import { Card, Choices, FormText, Labelled } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { useTypedSession } from './useTypedSession';
import type { SessionForm } from './values';

interface Props {
  form: SessionForm;
  saved: Session | null;
}

/** Shows the status that saving would give, and lets the person pick another. */
function StatusField({ form, saved }: Props): ReactNode {
  const { t } = useWording();
  const { now } = useMoment();
  const session = useTypedSession(form, saved);
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'chosenStatus' });
  if (!session) return null;

  const label = t('history.status');
  const options = statusChoices(session, now).map((value) => ({
    value,
    label: t(`dialysis.status.${value}`),
  }));
  return (
    <Labelled
      label={label}
      hint={session.notLogged ? t('dialysis.status.notLogged') : undefined}
      error={error?.message}
    >
      <Choices ref={ref} label={label} options={options} value={session.status} onChange={onChange} />
    </Labelled>
  );
}

export function StatusCard({ form, saved }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Card>
      <StatusField form={form} saved={saved} />
      <FormText multiline control={form.control} name="notes" label={t('common.notes')} />
    </Card>
  );
}
