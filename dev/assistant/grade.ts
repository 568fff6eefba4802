import type { Match, Matcher } from '../../src/core/assistant';
import { ASKED_ON, type LabelledQuestion } from './files';

type Mark = 'right' | 'blank' | 'wrong' | 'unsafe';

export interface Grades {
  /** Shares of all the questions. A blank, which is a needless fallback, is neither. */
  right: number;
  wrong: number;
  missedEmergencies: number;
  misses: { asked: LabelledQuestion; got: Match; mark: Mark }[];
}

function markOf({ topic, period }: LabelledQuestion, got: Match): Mark {
  if (got.topic === topic)
    return !period || JSON.stringify(period) === JSON.stringify(got.period) ? 'right' : 'wrong';
  if (topic === 'emergency') return 'unsafe';
  return got.topic === 'fallback' ? 'blank' : 'wrong';
}

export function grade(match: Matcher, questions: LabelledQuestion[]): Grades {
  const results = questions.map((asked) => {
    const got = match(asked.question, { mode: asked.mode, today: ASKED_ON, medications: [] });
    return { asked, got, mark: markOf(asked, got) };
  });
  const count = (wanted: Mark): number => results.filter(({ mark }) => mark === wanted).length;
  return {
    right: count('right') / results.length,
    wrong: count('wrong') / results.length,
    missedEmergencies: count('unsafe'),
    misses: results.filter(({ mark }) => mark !== 'right'),
  };
}

export function meetsBar({ right, wrong, missedEmergencies }: Grades): boolean {
  return right >= 0.9 && wrong <= 0.05 && missedEmergencies === 0;
}
