import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Pipette from 'lucide-react-native/icons/pipette';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Wind from 'lucide-react-native/icons/wind';
import { knownForm, type Form } from '../../core/medications/medication';

const ICONS: Record<Form, LucideIcon> = {
  tablet: Tablets,
  capsule: Pill,
  injection: Syringe,
  patch: Bandage,
  gel: Droplet,
  liquid: FlaskConical,
  drops: Pipette,
  inhaler: Wind,
  other: PillBottle,
};

export function formIcon(form: string): LucideIcon {
  return ICONS[knownForm(form) ?? 'other'];
}
