import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { PickerContext, Stage } from '../design';
import { RuntimeContext, useObservable } from './hooks';
import type { Runtime } from './runtime';

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  const { appearance } = useObservable(runtime.settings);
  const wording = useObservable(runtime.wording);

  // After the first screen has asked for its records, so that it does not wait behind the reminders.
  useEffect(() => void runtime.reminders.rebuild(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        <PickerContext value={runtime.services.picker}>
          <Stage wording={wording} appearance={appearance}>
            {children}
          </Stage>
        </PickerContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
