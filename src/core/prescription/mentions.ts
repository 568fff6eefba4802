import { givesTiming } from './lines';
import { BEFORE_STRENGTH, looksLikeDrug, type Name, nameBefore, openingName } from './names';
import { type Strength, strengthAt, strengthsIn } from './strength';
import { has, is, skip, type Token, touches } from './tokens';

/** A drug named on a line, with the stretch of the line that is about it. */
export interface Mention {
  before: Token[];
  name: Token[];
  strength: PrintedStrength | null;
  after: Token[];
}

export interface PrintedStrength extends Strength {
  tokens: Token[];
}

interface Found {
  name: Name;
  strength: Strength | null;
}

const NEARBY = 8;

const printed = (tokens: Token[], strength: Strength): PrintedStrength => ({
  ...strength,
  tokens: tokens.slice(strength.from, strength.to),
});

function isInBrackets(tokens: Token[]): boolean {
  return is(
    tokens.findLast((token) => is(token, 'open', 'close')),
    'open',
  );
}

export function isNumbered(tokens: Token[]): boolean {
  const index = skip(tokens, 0, 'drugLabel', 'open', 'gap', 'end');
  return is(tokens[index], 'number') && (index > 0 || is(tokens[index + 1], 'end', 'close', 'slash', 'gap'));
}

/** The strength that opens a line such as "50 mg tablets" or "Strength: 50 mg". */
export function openingStrength(tokens: Token[]): PrintedStrength | null {
  const strength = strengthAt(tokens, skip(tokens, 0, ...BEFORE_STRENGTH, 'close'));
  return strength && !strength.isLabValue ? printed(tokens, strength) : null;
}

/** The name of a line's first strength. A table row or "brand (generic 5 mg)" is known by its opening name. */
function firstName(tokens: Token[], strength: Strength): Name | null {
  const opening = openingName(tokens);
  const nearest = nameBefore(tokens, strength.from, 0);
  if (!opening || opening.to > strength.from) return nearest && nameInSentence(tokens, nearest);
  // The second half of "Eisen(II)-sulfat".
  const isJoined =
    nearest &&
    is(tokens[nearest.from - 2], 'close') &&
    is(tokens[nearest.from - 1], 'dash') &&
    touches(tokens[nearest.from - 1], tokens[nearest.from]);
  if (nearest && (nearest.from <= opening.from || isJoined)) return { from: opening.from, to: nearest.to };
  const isDrug = looksLikeDrug(tokens.slice(opening.from, opening.to));
  const between = tokens.slice(opening.to, nearest?.from ?? strength.from);
  if (between.every((token) => is(token, 'open', 'gap', 'form', 'release', 'number', 'mark'))) return opening;
  return (nearest && nameInSentence(tokens, nearest)) ?? (isDrug && !has(between, 'header') ? opening : null);
}

function nameInSentence(tokens: Token[], name: Name): Name | null {
  const lead = tokens.slice(Math.max(0, name.from - 2), name.from);
  const isAnnounced =
    has(lead, 'start', 'drugLabel', 'stop', 'stopped') ||
    is(lead.at(-1), 'colon', 'end', 'gap', 'close', 'comma');
  return isAnnounced || looksLikeDrug(tokens.slice(name.from, name.to)) ? name : null;
}

function withStrengths(tokens: Token[], strengths: Strength[]): Found[] {
  const found: Found[] = [];
  strengths.forEach((strength, index) => {
    const floor = strengths[index - 1]?.to ?? 0;
    const nearest = index === 0 ? null : nameBefore(tokens, strength.from, floor);
    const name = index === 0 ? firstName(tokens, strength) : nearest && nameInSentence(tokens, nearest);
    const previous = found.at(-1)?.strength;
    if (previous && nearest && is(tokens[floor], 'plus', 'slash') && nearest.from === floor + 1) {
      Object.assign(previous, { to: strength.to, value: null, isPlain: false });
    } else if (name && !strength.isLabValue) {
      const lead = tokens.slice(Math.max(floor, name.from - NEARBY), name.from);
      const isRestated = has(lead.slice(-3), 'aside') || (previous && isInBrackets(lead));
      if (!isRestated) found.push({ name, strength });
    }
  });
  return found;
}

/** Without a strength beside it, a name needs another sign that it is a drug's. */
function bareName(tokens: Token[], nextLine: Token[]): Found[] {
  const name = openingName(tokens);
  if (!name || has(tokens.slice(name.to), 'header') || is(tokens[name.to], 'aside')) return [];
  const lead = tokens.slice(0, name.from);
  const rest = tokens.slice(name.to);
  const isAlone = !has(rest, 'number', 'verb', 'colon', 'date') && !is(rest[0], 'filler', 'for', 'to', 'in');
  const isDrug = looksLikeDrug(tokens.slice(name.from, name.to));
  const isLabelled = has(lead, 'drugLabel') && (has(lead, 'colon', 'close') || isDrug);
  const isCounted = has(lead, 'number') && !isNumbered(tokens);
  const endsInForm = is(tokens[name.to - 1], 'form') && is(tokens[name.to - 2], 'word') && isAlone;
  const hasForm = endsInForm || has(lead, 'form') || is(rest[skip(rest, 0, 'release')], 'form');
  const isAboveDose =
    rest.length === 0 && name.to - name.from <= 2 && has(nextLine, 'form') && givesTiming(nextLine);
  const isSigned =
    isLabelled ||
    (isAlone && openingStrength(nextLine) !== null) ||
    (isNumbered(tokens) && (isDrug || has([...tokens, ...nextLine], 'form'))) ||
    (isDrug && (hasForm || isAboveDose));
  return isSigned && !isCounted ? [{ name, strength: null }] : [];
}

/** Where the words about a drug begin: at its sentence, if that starts after the previous drug. */
function startOf(tokens: Token[], { name }: Found, previous?: Found): number {
  if (!previous) return 0;
  const floor = previous.strength?.to ?? previous.name.to;
  const between = tokens.slice(floor, name.from);
  const sentence = between.findLastIndex(
    (token, index) => is(token, 'end') && !is(between[index - 1], 'form', 'number'),
  );
  if (sentence >= 0) return floor + sentence + 1;
  return is(between.at(-1), 'stop', 'stopped') ? name.from - 1 : name.from;
}

/** A line's directions. In "2 x 200 mg" the strength is part of them. */
export function withoutStrength(tokens: Token[], strength: Strength | null): Token[] {
  return !strength || is(tokens[strength.from - 1], 'cross')
    ? tokens
    : tokens.toSpliced(strength.from, strength.to - strength.from);
}

export function mentionsIn(tokens: Token[], nextLine: Token[]): Mention[] {
  const strengths = strengthsIn(tokens);
  const found = strengths.length > 0 ? withStrengths(tokens, strengths) : bareName(tokens, nextLine);
  const starts = found.map((drug, index) => startOf(tokens, drug, found[index - 1]));
  return found.map(({ name, strength }, index) => ({
    before: tokens.slice(starts[index], name.from),
    name: tokens.slice(name.from, name.to),
    strength: strength && printed(tokens, strength),
    after: withoutStrength(tokens.slice(0, starts[index + 1]), strength).slice(name.to),
  }));
}
