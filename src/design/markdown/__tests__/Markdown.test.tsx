import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import '../../../../test/seed';
import { KNOWLEDGE } from '../../../content/knowledge';
import { ENTRY_IDS, answerOf, isRecordEntry } from '../../../core/assistant';
import { LANGUAGES } from '../../../core/languages';
import { WordingProvider } from '../../../i18n';
import { createWording } from '../../../i18n/wording';
import { escapeMarkdown, plainText } from '../escape';
import { Markdown } from '../Markdown';

let wording;
let complaints;

beforeAll(async () => {
  wording = await createWording('en', { tags: ['en-US'], firstWeekday: null, uses24Hours: null });
  complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

afterEach(() => complaints.forEach((complaint) => expect(complaint).not.toHaveBeenCalled()));

const textOf = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(''));

function shown(markdown) {
  render(
    <WordingProvider wording={wording}>
      <Markdown text={markdown} />
    </WordingProvider>,
  );
  return textOf(screen.toJSON());
}

test('draws paragraphs, both kinds of list and bold', () => {
  expect(shown('Take **care**\nnow\n\n- a\n- b\n\n1. c\n2. d\n\n*e*')).toBe('Take care\nnow•a•b1.c2.de');
  expect(screen.getByText('care')).toHaveStyle({ fontFamily: 'Manrope_700Bold' });
});

test.each(['[a](b)', '![a](b.png)', '<b>a</b>', '&amp;'])('%s stays text', (text) => {
  expect(shown(text)).toBe(text);
});

test('closes bold where Chinese sentences meet', () => {
  expect(shown('**请就医。**不要等')).toBe('请就医。不要等');
});

test('escaped text reads exactly as it was typed, alone, in bold and in a list', () => {
  const typed = fc
    .string({ unit: fc.constantFrom(...'*_\\-+1.)[]<>&#`! a药'), maxLength: 12 })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(typed, (text) => {
      const escaped = escapeMarkdown(text);
      expect(shown(`${escaped}\n\n**${escaped}**\n\n- ${escaped}`)).toBe(`${text}${text}•${text}`);
      expect(plainText(`- **${escaped}**`)).toBe(text);
    }),
  );
});

test.each(LANGUAGES)('no written answer in %s shows a stray mark', (language) => {
  const knowledge = JSON.parse(readFileSync(KNOWLEDGE[language], 'utf8'));
  const answers = ENTRY_IDS.filter((id) => !isRecordEntry(id)).map((id) => answerOf(knowledge, id, String));
  for (const answer of answers) expect(shown(answer)).not.toMatch(/[*#`|\\]|\n- /);
});
