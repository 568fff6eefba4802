import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Startup } from '../src/runtime/Startup';

/** The app's routes as React Native draws them, past onboarding, on a phone from `startPhone`. */
export async function renderApp(phone, location = '/') {
  await phone.runtime.changeSettings({ onboarded: true });
  const { queries } = phone.runtime;
  // Without this, the cache's clean-up timers keep Jest running.
  queries.setDefaultOptions({ queries: { ...queries.getDefaultOptions().queries, gcTime: Infinity } });
  render(
    <Startup launcher={phone.launcher}>
      <ExpoRoot context={getMockContext('src/app')} location={location} />
    </Startup>,
  );
}
