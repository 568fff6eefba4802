import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Launcher } from './runtime/launcher';
import { Startup } from './runtime/Startup';

const routes = require.context('./app');

export function Root({ launcher }: { launcher: Launcher }): ReactNode {
  return (
    <Startup launcher={launcher}>
      <ExpoRoot context={routes} />
    </Startup>
  );
}
