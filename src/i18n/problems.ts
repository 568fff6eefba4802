import type * as z from 'zod';
import type { Wording } from './wording';

/** The message for a failed check. See `problem` in core/validation. */
export function problemText(issue: z.core.$ZodIssue, { t }: Wording): string {
  if (issue.code !== 'custom' || !issue.params) return t('problems.required');
  return t(String(issue.params.key), { defaultValue: issue.message, replace: issue.params.values });
}
