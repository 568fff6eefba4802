import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useEffectEvent } from 'react';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';
import { parseNumber } from '../../core/numbers';
import type { ClockTime, LocalDate } from '../../core/time';
import { problemText, readDate, readTime, typedDate, type Wording } from '../../i18n';

const SCHEMA_PRELOAD_DELAY_MS = 300;

/** Reads typed text. Empty text is null; so is unreadable text, whose error goes beside the field `name`. */
export interface Reader {
  number(name: string, text: string): number | null;
  whole(name: string, text: string): number | null;
  date(name: string, text: string): LocalDate | null;
  time(name: string, text: string): ClockTime | null;
  /** Puts an error of the form's own beside a field. The first for a field is the one shown. */
  refuse(name: string, message: string): null;
}

export function createReader({ t, format }: Wording, errors: Record<string, FieldError> = {}): Reader {
  function refuse(name: string, message: string): null {
    errors[name] ??= { type: 'invalid', message };
    return null;
  }

  function number(name: string, text: string, whole: boolean): number | null {
    if (!text.trim()) return null;
    const parsed = parseNumber(text, { locale: format.locale, whole });
    if (parsed.kind === 'number') return parsed.value;
    if (parsed.kind === 'invalid') return refuse(name, t(`problems.${parsed.reason}`));
    return refuse(
      name,
      t('problems.ambiguous', {
        small: format.typedNumber(parsed.asDecimal),
        large: format.typedNumber(parsed.asThousands),
      }),
    );
  }

  return {
    refuse,
    number: (name, text) => number(name, text, false),
    whole: (name, text) => number(name, text, true),
    date: (name, text) =>
      text.trim()
        ? (readDate(text, format) ??
          refuse(name, t('problems.date', { example: typedDate('2027-12-31', format) })))
        : null,
    time: (name, text) =>
      text.trim()
        ? (readTime(text, format) ?? refuse(name, t('problems.time', { example: format.time('20:30') })))
        : null,
  };
}

/**
 * Validates a form of typed text: `toCandidate` parses the text, and the schema validates the result.
 * `getSchema` first runs shortly after mount, so that loading zod delays neither the first render nor the submit.
 */
export function useTypedResolver<Values extends FieldValues, Output>(
  getSchema: () => z.ZodType<Output>,
  wording: Wording,
  toCandidate: (values: Values, read: Reader) => unknown,
  fieldOf: (issuePath: string) => string = (path) => path,
): Resolver<Values, unknown, Output> {
  const preloadSchema = useEffectEvent(getSchema);
  useEffect(() => {
    const timeoutId = setTimeout(() => preloadSchema(), SCHEMA_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (values, _context, options) => {
    const errors: Record<string, FieldError> = {};
    const read = createReader(wording, errors);
    const result = getSchema().safeParse(toCandidate(values, read));
    for (const issue of result.error?.issues ?? [])
      read.refuse(fieldOf(issue.path.join('.')), problemText(issue, wording));
    if (result.success && Object.keys(errors).length === 0) return { values: result.data, errors: {} };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
