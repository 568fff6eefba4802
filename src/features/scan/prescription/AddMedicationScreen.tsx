import { router } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../../design';
import { useWording } from '../../../i18n';
import { MedicationEditor, type MedicationForm } from '../../medications';

/** An editor with typing waits under the scan. An empty one gives way, so that nobody comes back to it. */
function ScanButton({ form }: { form: MedicationForm }): ReactNode {
  const { t } = useWording();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Button
      kind="tinted"
      icon={ScanText}
      label={t('scan.prescription.title')}
      onPress={() =>
        isDirty
          ? router.navigate('/scan/prescription')
          : router.replace({ pathname: '/scan/prescription', params: { replaces: 'editor' } })
      }
    />
  );
}

export function AddMedicationScreen(): ReactNode {
  return <MedicationEditor above={(form) => <ScanButton form={form} />} />;
}
