import { readKnowledge, readQuestions } from '../../../../dev/assistant/files';
import { grade } from '../../../../dev/assistant/grade';
import { problemsOf } from '../../../../dev/assistant/validate';
import { LANGUAGES } from '../../languages';
import { MODES } from '../../settings';
import { createMatcher } from '..';

describe.each(LANGUAGES)('%s', (language) => {
  const knowledge = readKnowledge(language);
  const questions = [...readQuestions(language, 'tuning'), ...readQuestions(language, 'held-out')];

  test('is complete, shows the same figures as English and resolves every chip', () => {
    expect(problemsOf(knowledge, readKnowledge('en'))).toEqual([]);
  });

  test('has a valid mode on every labelled question', () => {
    expect(questions.filter(({ mode }) => !MODES.includes(mode))).toEqual([]);
  });

  test('answers its labelled questions and misses no emergency', () => {
    const { right, wrong, misses } = grade(createMatcher(knowledge), questions);
    expect(misses.filter(({ mark }) => mark === 'unsafe')).toEqual([]);
    expect(right).toBeGreaterThanOrEqual(0.9);
    expect(wrong).toBeLessThanOrEqual(0.05);
  });
});

test('a figure written into a translation, or a chip used twice, is reported', () => {
  const faulty = readKnowledge('en');
  faulty.entries.potassium.answer = faulty.entries.potassium.answer.replace('{{potassiumSerious}}', '7');
  faulty.entries.storage.question = faulty.entries.travel.question;
  expect(problemsOf(faulty, readKnowledge('en'))).toEqual(
    expect.arrayContaining([
      'potassium: placeholder "potassiumSerious" is missing',
      expect.stringMatching(/^potassium: 7 is written out/),
      expect.stringMatching(/^storage: .* gets travel/),
    ]),
  );
});
