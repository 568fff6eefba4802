import * as z from 'zod';
import { isClockTime, isLocalDate } from './time';

export const MAX_NOTES_LENGTH = 2000;

/** Options for a zod check whose message is the catalogue's `key`, filled with `values`. */
export function problem(
  key: string,
  values: Record<string, string | number> = {},
): { params: Record<string, unknown> } {
  return { params: { key, values } };
}

/** Reports a cross-field validation error at `path`, with the catalogue's `messageKey` as its message. */
export function addIssue(context: z.RefinementCtx, path: (string | number)[], messageKey: string): void {
  context.addIssue({ code: 'custom', path, ...problem(messageKey) });
}

export function between(min: number, max: number): z.ZodNumber {
  return z.number().refine((value) => value >= min && value <= max, problem('problems.range', { min, max }));
}

export function wholeBetween(min: number, max: number): z.ZodNumber {
  return between(min, max).refine(Number.isInteger, problem('problems.notWhole'));
}

/** Trimmed and composed, since Manrope has no combining marks. */
export function textUpTo(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => text.length <= max, problem('problems.tooLong', { max }));
}

export const localDate = z.string().refine(isLocalDate, problem('problems.noSuchDate'));
export const clockTime = z.string().refine(isClockTime, problem('problems.noSuchTime'));
