import { router } from 'expo-router';
import type { Mode } from '../core/settings';
import { useSettings } from './hooks';

export const MODE_TABS = { regular: 'history', hrt: 'library', kidney: 'dialysis' } as const satisfies Record<
  Mode,
  string
>;

/** Back, or to Today when the screen was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A mode's screen needs a way back only when it is not in the tab bar. */
export function useBackUnlessTab(tab: (typeof MODE_TABS)[Mode]): (() => void) | undefined {
  return MODE_TABS[useSettings().mode] === tab ? undefined : goBack;
}
