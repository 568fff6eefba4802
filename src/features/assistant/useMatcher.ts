import { useEffect } from 'react';
import { createMatcher, type Knowledge, type Match, type Matcher } from '../../core/assistant';
import { useCourses, useRuntime } from '../../runtime';

const AFTER_OPENING_MS = 250;

const matchers = new WeakMap<Knowledge, Matcher>();

function matcherOf(knowledge: Knowledge): Matcher {
  const matcher = matchers.get(knowledge) ?? createMatcher(knowledge);
  matchers.set(knowledge, matcher);
  return matcher;
}

/** The index is built once the chat has appeared, so that neither opening nor asking waits for it. */
export function useMatcher(knowledge: Knowledge): (text: string) => Match {
  const { settings, moment } = useRuntime();
  const { data: courses = [] } = useCourses();

  useEffect(() => {
    const timer = setTimeout(() => matcherOf(knowledge), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [knowledge]);

  return (text) =>
    matcherOf(knowledge)(text, {
      mode: settings.get().mode,
      today: moment.get().today,
      medications: courses.map(({ medication }) => medication),
    });
}
