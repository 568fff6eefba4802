import type { ReactNode } from 'react';
import { questionsOf } from '../../../core/recognition';
import { useWording } from '../../../i18n';
import { goBack, useMoment, useObservable } from '../../../runtime';
import { Capture } from '../capture/Capture';
import { useScan } from '../capture/useScan';
import { Preview } from './Preview';

export function ScheduleScreen(): ReactNode {
  const { locale } = useWording().format;
  const { today } = useMoment();
  const scan = useScan((reading) => {
    const questions = questionsOf(reading, { locale, today });
    return questions && { reading, questions };
  });
  const state = useObservable(scan.state);

  if (state.step !== 'read') return <Capture scan={scan} kind="schedule" onBack={goBack} />;
  return <Preview photo={state.photo} {...state.found} onRescan={() => scan.reset()} />;
}
