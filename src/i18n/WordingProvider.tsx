import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Wording } from './wording';

const WordingContext = createContext<Wording | null>(null);

export function WordingProvider({ wording, children }: PropsWithChildren<{ wording: Wording }>): ReactNode {
  const { t } = useTranslation(undefined, { i18n: wording.i18n });
  return <WordingContext value={{ ...wording, t }}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider');
  return wording;
}
