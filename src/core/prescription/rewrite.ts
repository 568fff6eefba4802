import type { Kind, Token } from './tokens';

/** One step of a pattern: a kind of token, or any of several. */
type Step = Kind | readonly Kind[];

interface Neighbours {
  before: Token | undefined;
  after: Token | undefined;
}

export type Rule = (tokens: Token[]) => Token[];

const fits = (step: Step, token?: Token): boolean =>
  token !== undefined && (typeof step === 'string' ? step === token.kind : step.includes(token.kind));

function isMatch<Pattern extends readonly Step[]>(
  pattern: Pattern,
  tokens: readonly Token[],
): tokens is Token[] & { [Index in keyof Pattern]: Token } {
  return pattern.every((step, index) => fits(step, tokens[index]));
}

/** A rule that replaces each run of tokens that fits the pattern, in one pass. Null leaves a run as it is. */
export function rule<const Pattern extends readonly [Step, ...Step[]]>(
  pattern: Pattern,
  replace: (match: { [Index in keyof Pattern]: Token }, neighbours: Neighbours) => Token[] | null,
): Rule {
  return (tokens) => {
    const result: Token[] = [];
    let index = 0;
    for (let token = tokens[0]; token; token = tokens[index]) {
      const run = fits(pattern[0], token) ? tokens.slice(index, index + pattern.length) : null;
      const replacement =
        run && isMatch(pattern, run)
          ? replace(run, { before: result.at(-1), after: tokens[index + pattern.length] })
          : null;
      if (replacement) result.push(...replacement);
      else result.push(token);
      index += replacement ? pattern.length : 1;
    }
    return result;
  };
}

export function drop(...kinds: Kind[]): Rule {
  return (tokens) => tokens.filter(({ kind }) => !kinds.includes(kind));
}

export function applyRules(tokens: Token[], rules: Rule[]): Token[] {
  return rules.reduce((current, next) => next(current), tokens);
}

export function recast(kind: Kind, token: Token, value = token.value): Token {
  return { ...token, kind, value };
}
