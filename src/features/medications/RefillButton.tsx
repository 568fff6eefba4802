import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState, type ReactNode } from 'react';
import type { Medication } from '../../core/medications/medication';
import { Button } from '../../design';
import { useWording } from '../../i18n';
import { RefillSheet } from './RefillSheet';

export function RefillButton({ medication }: { medication: Medication }): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        icon={PackagePlus}
        label={t('stock.refill')}
        spoken={t('stock.refillNamed', { name: medication.name })}
        onPress={() => setOpen(true)}
      />
      {open && <RefillSheet medication={medication} onClose={() => setOpen(false)} />}
    </>
  );
}
