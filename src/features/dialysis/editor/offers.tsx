import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { litresMeant, weightLostMl, type Volume } from '../../../core/dialysis/readings';
import { DAY, MINUTE, dateAt, timeAt } from '../../../core/time';
import { Banner, Button, Row, createReader } from '../../../design';
import { typedDate, useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { useTypedSession } from './useTypedSession';
import type { SessionForm } from './values';

const AS_TYPED = { shouldDirty: true };

interface OfferProps {
  form: SessionForm;
  name: Volume;
  ml: number | null;
  words: 'use' | 'weightLost' | 'lastFill';
  onTaken?(): void;
}

/** A figure that one tap puts into its field. */
function Offer({ form, name, ml, words, onTaken }: OfferProps): ReactNode {
  const { t, format } = useWording();
  if (ml === null) return null;
  const take = (): void => {
    form.setValue(name, format.typedNumber(ml), AS_TYPED);
    onTaken?.();
  };
  return (
    <Row>
      <Button grow compact kind="tinted" label={t(`dialysis.offer.${words}`, { value: ml })} onPress={take} />
    </Row>
  );
}

export function LitresOffer({ form, name }: Pick<OfferProps, 'form' | 'name'>): ReactNode {
  const { format } = useWording();
  const text = useWatch({ control: form.control, name });
  return <Offer form={form} name={name} words="use" ml={litresMeant(text, name, format.locale)} />;
}

export function WeightLostOffer({ form }: { form: SessionForm }): ReactNode {
  const read = createReader(useWording());
  const [before, after, fluid] = useWatch({
    control: form.control,
    name: ['weightPreKg', 'weightPostKg', 'fluidRemovedMl'],
  });
  if (fluid.trim()) return null;
  const ml = weightLostMl(read.number('weightPreKg', before), read.number('weightPostKg', after));
  return <Offer form={form} name="fluidRemovedMl" words="weightLost" ml={ml} onTaken={Keyboard.dismiss} />;
}

export function LastFillOffer({ form, ml }: Pick<OfferProps, 'form' | 'ml'>): ReactNode {
  const fill = useWatch({ control: form.control, name: 'fillMl' });
  if (fill.trim()) return null;
  return (
    <Offer form={form} name="fillMl" words="lastFill" ml={ml} onTaken={() => form.setFocus('drainMl')} />
  );
}

/** Moves a start in the future back, for a session that is being logged after the fact. */
export function JustEndedOffer({ form }: { form: SessionForm }): ReactNode {
  const { t, format } = useWording();
  const { now, zone } = useMoment();
  const session = useTypedSession(form, null);
  if (!session || session.scheduledStart <= now) return null;

  const moveBack = (): void => {
    const start = now - Math.min(session.durationMin * MINUTE, DAY);
    form.setValue('date', typedDate(dateAt(start, zone), format), AS_TYPED);
    form.setValue('time', format.time(timeAt(start, zone)), AS_TYPED);
  };
  return (
    <Banner body={t('dialysis.offer.notStarted')}>
      <Button compact label={t('dialysis.offer.justEnded')} onPress={moveBack} />
    </Banner>
  );
}
