import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Medication } from '../../core/medications/medication';
import { Banner } from '../../design';
import { amountText, useWording } from '../../i18n';
import { RefillButton } from './RefillButton';

export function LowStockBanner({ medication }: { medication: Medication }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const amount = amountText(medication.stock ?? 0, medication.doseUnit, wording);
  return (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      title={t('stock.lowNamed', { name: medication.name })}
      body={t('stock.inStock', { amount })}
    >
      <RefillButton medication={medication} />
    </Banner>
  );
}
