import { createMatcher, type Matcher } from '../../src/core/assistant';
import type { Language } from '../../src/core/languages';
import type { Mode } from '../../src/core/settings';
import { ASKED_ON, readKnowledge } from '../assistant/files';

const matchers = new Map<Language, Matcher>();

export function answer({ lang, mode, question }: { lang: Language; mode: Mode; question: string }): string {
  const match = matchers.get(lang) ?? createMatcher(readKnowledge(lang));
  matchers.set(lang, match);
  return match(question, { mode, today: ASKED_ON, medications: [] }).topic;
}
