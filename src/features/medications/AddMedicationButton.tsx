import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../design';
import { useWording } from '../../i18n';

export function AddMedicationButton({ iconOnly }: { iconOnly?: boolean }): ReactNode {
  const { t } = useWording();
  const Shape = iconOnly ? IconButton : Button;
  return (
    <Shape
      kind="primary"
      icon={Plus}
      label={t('medication.add')}
      onPress={() => router.navigate('/medication/new')}
    />
  );
}
