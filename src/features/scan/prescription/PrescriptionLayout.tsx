import { Stack } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';
import type { Prescription, ReadDrug } from '../../../core/prescription';
import { prescriptionOf } from '../../../core/recognition';
import { useWording } from '../../../i18n';
import type { Scan } from '../capture/scan';
import { useScan } from '../capture/useScan';

interface PrescriptionScan {
  scan: Scan<Prescription>;
  saved: ReadDrug[];
  markSaved(drug: ReadDrug): void;
}

const ScanContext = createContext<PrescriptionScan | null>(null);

export function usePrescriptionScan(): PrescriptionScan {
  const value = use(ScanContext);
  if (!value) throw new Error('usePrescriptionScan needs a PrescriptionLayout');
  return value;
}

/** Holds one scan while the person goes between its result and its drafts. */
export function PrescriptionLayout(): ReactNode {
  const { locale } = useWording().format;
  const [saved, setSaved] = useState<ReadDrug[]>([]);
  const scan = useScan((reading) => {
    const prescription = prescriptionOf(reading, locale);
    return prescription.drugs.length > 0 ? prescription : null;
  });
  return (
    <ScanContext value={{ scan, saved, markSaved: (drug) => setSaved([...saved, drug]) }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ScanContext>
  );
}
