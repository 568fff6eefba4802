import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack, useObservable } from '../../../runtime';
import { Capture } from '../capture/Capture';
import { Drafts } from './Drafts';
import { usePrescriptionScan } from './PrescriptionLayout';

export function PrescriptionScreen(): ReactNode {
  const { scan, saved } = usePrescriptionScan();
  const state = useObservable(scan.state);
  const { replaces } = useLocalSearchParams<{ replaces?: string }>();
  const leave = (): void => (replaces && saved.length === 0 ? router.replace('/medication/new') : goBack());

  if (state.step !== 'read') return <Capture scan={scan} kind="prescription" onBack={leave} />;
  return <Drafts photo={state.photo} prescription={state.found} onLeave={leave} />;
}
