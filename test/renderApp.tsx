import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { Startup } from '../src/runtime/Startup';

// What Metro's require.context gives.
const routes = Object.assign((path) => jest.requireActual(`../src/app/${path}`), {
  keys: () =>
    readdirSync('src/app', { recursive: true })
      .filter((path) => path.endsWith('.tsx'))
      .map((path) => `./${path}`),
});

/** The app's routes as React Native draws them, past onboarding, on a phone from `startPhone`. */
export async function renderApp(phone, location = '/') {
  await phone.runtime.changeSettings({ onboarded: true });
  const { queries } = phone.runtime;
  // Without this, the cache's clean-up timers keep Jest running.
  queries.setDefaultOptions({ queries: { ...queries.getDefaultOptions().queries, gcTime: Infinity } });
  render(
    <Startup launcher={phone.launcher}>
      <ExpoRoot context={routes} location={location} />
    </Startup>,
  );
  await act(() => phone.runtime.ready);
  // The first rebuild follows the first screen's reads, so the screen is complete after it.
  await act(phone.runtime.reminders.settled);
}
