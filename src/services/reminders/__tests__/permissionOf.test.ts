import { permissionOf } from '../permissionOf';

// The answers are those that expo-notifications builds in its Kotlin and Swift sources.
test.each([
  ['allowed', 'granted', true, true, 'granted'],
  ['iOS before the question', 'undetermined', false, true, 'notAsked'],
  ['Android 13 before the question', 'denied', false, true, 'notAsked'],
  ['refused for good', 'denied', false, false, 'denied'],
  ['permitted on Android 13 but switched off', 'denied', true, true, 'denied'],
] as const)('%s', (_, status, granted, canAskAgain, expected) => {
  expect(permissionOf({ status, granted, canAskAgain }, false)).toBe(expected);
});

test('a channel that is switched off counts as a refusal', () => {
  expect(permissionOf({ status: 'granted', granted: true, canAskAgain: true }, true)).toBe('denied');
});
