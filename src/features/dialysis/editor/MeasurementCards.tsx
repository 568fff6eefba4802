import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { fluidOf } from '../../../core/dialysis/session';
import { Card, CardHeading, Labelled, Row, Text } from '../../../design';
import { fluidText, useWording } from '../../../i18n';
import { MeasureField, type MeasureProps } from './MeasureField';
import { LastFillOffer, LitresOffer, WeightLostOffer } from './offers';
import { useTypedSession } from './useTypedSession';
import { derivesFluid, type Measure, type SessionForm } from './values';
import { WellnessField } from './WellnessField';

function Fields({ names, ...shared }: MeasureProps & { names: Measure[] }): ReactNode {
  return (
    <Row wrap align="start">
      {names.map((name) => (
        <MeasureField key={name} name={name} {...shared} />
      ))}
    </Row>
  );
}

function DerivedFluid({ form }: { form: SessionForm }): ReactNode {
  const wording = useWording();
  const session = useTypedSession(form, null);
  return (
    <Labelled label={wording.t('dialysis.field.fluid')}>
      <Text size="title" weight="bold" color="accent">
        {fluidText(session && fluidOf(session), wording)}
      </Text>
    </Labelled>
  );
}

function ExchangeCard({ lastFillMl, ...shared }: MeasureProps & { lastFillMl: number | null }): ReactNode {
  const { t } = useWording();
  const { form } = shared;
  const derived = derivesFluid(...useWatch({ control: form.control, name: ['type', 'fillMl', 'drainMl'] }));
  return (
    <Card>
      <CardHeading icon={ArrowDownUp} title={t('dialysis.field.exchange')} />
      <Fields {...shared} names={['fillMl', 'drainMl']} />
      <LastFillOffer form={form} ml={lastFillMl} />
      <LitresOffer form={form} name="fillMl" />
      <LitresOffer form={form} name="drainMl" />
      {derived ? <DerivedFluid form={form} /> : <Fields {...shared} names={['fluidRemovedMl']} />}
      {!derived && <LitresOffer form={form} name="fluidRemovedMl" />}
    </Card>
  );
}

export function MeasurementCards({
  lastFillMl,
  ...shared
}: MeasureProps & { lastFillMl: number | null }): ReactNode {
  const { t } = useWording();
  const { form } = shared;
  const hemo = useWatch({ control: form.control, name: 'type' }) === 'hemo';
  return (
    <>
      {!hemo && <ExchangeCard {...shared} lastFillMl={lastFillMl} />}
      <Card>
        <CardHeading icon={HeartPulse} title={t('dialysis.field.before')} />
        <Fields {...shared} names={['bpPreSys', 'bpPreDia']} />
        <Fields {...shared} names={hemo ? ['weightPreKg', 'targetWeightKg'] : ['weightPreKg']} />
      </Card>
      <Card>
        <CardHeading icon={ClipboardCheck} title={t('dialysis.field.after')} />
        <Fields {...shared} names={['bpPostSys', 'bpPostDia']} />
        <Fields {...shared} names={hemo ? ['weightPostKg', 'fluidRemovedMl'] : ['weightPostKg']} />
        {hemo && <WeightLostOffer form={form} />}
        {hemo && <LitresOffer form={form} name="fluidRemovedMl" />}
        <WellnessField form={form} />
      </Card>
    </>
  );
}
