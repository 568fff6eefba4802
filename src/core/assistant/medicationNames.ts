import { NAMED_DRUG, type Concept } from './language/concepts';
import { gapsBetween, type Lexicon } from './language/lexicon';
import type { Normalise } from './language/spelling';
import { isTypoOf } from './language/typos';

export interface NamedMedication {
  id: string;
  name: string;
  form: string;
}

const SHORTEST_ABBREVIATION = 5;
const INGREDIENTS: Concept[] = [
  ...NAMED_DRUG,
  'substance',
  'anemia',
  'boneMineral',
  'phosphorus',
  'potassium',
];
// "Pills" is left out, because people say it of all their medicines.
const TELLING_FORMS = ['injection', 'patch'] as const;
const LATIN = /^[a-z0-9]/;
const TOO_SHORT_TO_NAME = /^(\d+|.{0,2})$/;

function mentions(text: string, word: string): boolean {
  if (!LATIN.test(word)) return text.includes(word);
  return text
    .split(' ')
    .some(
      (typed) =>
        typed === word ||
        isTypoOf(typed, word) ||
        (typed.length >= SHORTEST_ABBREVIATION && word.startsWith(typed)),
    );
}

/** The medications that a normalised text names. "Estradiol gel" leaves out "Estradiol patch". */
export function medicationsNamed(
  text: string,
  medications: readonly NamedMedication[],
  lexicon: Lexicon,
  normalise: Normalise,
): string[] {
  const distinctiveWords = (name: string): string[] =>
    gapsBetween(
      name,
      lexicon.find(name).filter(({ tag }) => !INGREDIENTS.includes(tag)),
    )
      .flatMap((gap) => gap.split(' '))
      .filter((word) => !TOO_SHORT_TO_NAME.test(word));

  const names = normalise(medications.map(({ name }) => name));
  const named = medications.flatMap(({ id }, index) => {
    const name = names[index];
    if (!name) return [];
    const words = name.split(' ');
    const said = words.filter((word) => mentions(text, word));
    const saidInFull =
      said.length === words.length &&
      (words.length > 1 ||
        !LATIN.test(name) ||
        lexicon.find(name).some(({ tag }) => INGREDIENTS.includes(tag)));
    return saidInFull || distinctiveWords(name).some((word) => mentions(text, word)) ? [{ id, said }] : [];
  });
  return named
    .filter(
      ({ said }) =>
        !named.some(
          (other) => other.said.length > said.length && said.every((word) => other.said.includes(word)),
        ),
    )
    .map(({ id }) => id);
}

/** Keeps to the form that a question mentions, among the named medications or else among all. */
export function narrowedByForm(
  named: string[],
  medications: readonly NamedMedication[],
  concepts: ReadonlySet<Concept>,
): string[] {
  const ofForm = medications
    .filter(({ form }) => TELLING_FORMS.some((said) => said === form && concepts.has(said)))
    .map(({ id }) => id)
    .filter((id) => named.length === 0 || named.includes(id));
  return ofForm.length > 0 ? ofForm : named;
}
