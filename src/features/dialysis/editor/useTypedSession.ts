import { useWatch } from 'react-hook-form';
import { USUAL_DURATION_MIN, createPlannedSession } from '../../../core/dialysis/plan';
import type { Session } from '../../../core/dialysis/session';
import { resolveStartInstant } from '../../../core/dialysis/startInstant';
import { changed } from '../../../core/dialysis/status';
import { createReader } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { readMeasurements, type SessionForm, type SessionValues } from './values';

export function useValues({ control }: SessionForm): SessionValues {
  return useWatch({ control, compute: (values: SessionValues) => values });
}

/** The session as a save would leave it, unchecked. Null while its start cannot be read. */
export function useTypedSession(form: SessionForm, saved: Session | null): Session | null {
  const wording = useWording();
  const moment = useMoment();
  const { now, zone } = moment;
  const values = useValues(form);
  const read = createReader(wording);
  const [date, time] = [read.date('date', values.date), read.time('time', values.time)];
  if (!date || !time) return null;

  const slot = {
    type: values.type,
    scheduledStart: resolveStartInstant({ date, time }, saved, zone),
    durationMin: read.whole('durationMin', values.durationMin) ?? USUAL_DURATION_MIN[values.type],
  };
  const before =
    saved ??
    createPlannedSession({ ...values, ...slot }, { id: '', seriesId: null, source: 'manual' }, moment);
  return changed(before, { ...slot, ...readMeasurements(values, read, wording) }, values.chosenStatus, now);
}
