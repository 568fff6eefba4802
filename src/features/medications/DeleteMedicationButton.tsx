import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Medication } from '../../core/medications/medication';
import { deleteMedication } from '../../db/medicationChanges';
import { Button, ConfirmSheet } from '../../design';
import { useWording } from '../../i18n';
import { goBack, useWrite } from '../../runtime';

export function DeleteMedicationButton({ medication: { id, name } }: { medication: Medication }): ReactNode {
  const { t } = useWording();
  const write = useWrite();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    if (await write((db, moment) => deleteMedication(db, id, moment))) goBack();
  }

  return (
    <>
      <Button
        grow
        compact
        kind="dangerTinted"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger
          title={t('medication.deleteTitle', { name })}
          body={t('medication.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
