import type { LucideIcon } from 'lucide-react-native';
import type { ArticleRoute } from '../../core/library';
import type { Form } from '../../core/medications/medication';
import { formIcon } from '../medications';

const FORMS: Record<ArticleRoute, Form> = {
  oral: 'tablet',
  patch: 'patch',
  gel: 'gel',
  injection: 'injection',
  vaginal: 'capsule',
};

export function routeIcon(route: ArticleRoute): LucideIcon {
  return formIcon(FORMS[route]);
}
