import { useFocusEffect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useState, type ReactNode } from 'react';
import { isSettled, sortDueSlotsFirst, type AgendaSlot } from '../../core/doses/agenda';
import { sum } from '../../core/lists';
import { AfterPaint, Button, Card, CardHeading } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useRuntime } from '../../runtime';
import { TimeSlot } from './TimeSlot';

/** The open slots first. Settled ones fold away below them. */
export function Agenda({ slots }: { slots: AgendaSlot[] }): ReactNode {
  const { t } = useWording();
  const { now } = useMoment();
  const { clock } = useRuntime().services;
  const [unfolded, setUnfolded] = useState(false);
  const [watchingSince, setWatchingSince] = useState(now);
  useFocusEffect(useCallback(() => () => setWatchingSince(clock.now()), [clock]));

  const settled = slots.filter((slot) => isSettled(slot, watchingSince, now));
  const open = sortDueSlotsFirst(slots, now).filter((slot) => !settled.includes(slot));
  const allDone = open.length === 0;
  return (
    <>
      {open.map((slot, index) => (
        <AfterPaint key={slot.at} when={index > 0}>
          <TimeSlot {...slot} />
        </AfterPaint>
      ))}
      {settled.length > 0 && (
        <Card>
          <CardHeading
            icon={allDone ? CircleCheck : ListChecks}
            tone="good"
            title={t(allDone ? 'today.allDone' : 'today.logged')}
            subtitle={t('today.loggedCount', { count: sum(settled.map(({ items }) => items.length)) })}
          >
            <Button
              compact
              kind="tinted"
              aria-expanded={unfolded}
              label={t(unfolded ? 'common.hide' : 'common.show')}
              onPress={() => setUnfolded(!unfolded)}
            />
          </CardHeading>
        </Card>
      )}
      {unfolded && settled.map((slot) => <TimeSlot key={slot.at} {...slot} />)}
    </>
  );
}
