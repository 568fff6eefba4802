import type { FieldErrors } from 'react-hook-form';
import { useWording } from '../../i18n';
import { useNotices } from '../components/Notices';

/** Tells of a refused save. The keypad or the footer can cover a field's error, so it repeats the first. */
export function useRefusal(): (errors: FieldErrors) => void {
  const { t } = useWording();
  const notices = useNotices();
  return (errors) =>
    notices.fail([t('common.checkFields'), Object.values(errors)[0]?.message].join('\n').trim());
}
