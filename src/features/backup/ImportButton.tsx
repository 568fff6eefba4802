import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '../../design';
import { ImportSheet } from './ImportSheet';
import { useImport } from './useImport';

export function ImportButton({ label, onImported }: { label: string; onImported?(): unknown }): ReactNode {
  const flow = useImport(onImported);
  return (
    <>
      <Button kind="tinted" icon={Download} label={label} onPress={flow.pick} />
      <ImportSheet flow={flow} />
    </>
  );
}
