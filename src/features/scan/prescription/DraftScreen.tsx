import { Redirect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { draftField, draftOf } from '../../../core/prescription';
import { Badge, Button, Card, CardHeading, Text } from '../../../design';
import { useWording } from '../../../i18n';
import { goBack, useMoment, useObservable } from '../../../runtime';
import { MedicationEditor } from '../../medications';
import { PhotoView } from '../capture/PhotoView';
import { usePrescriptionScan } from './PrescriptionLayout';
import { ReadValues } from './ReadValues';

function Offer({ text, onAccept }: { text: string; onAccept(): void }): ReactNode {
  const { t, format } = useWording();
  const [accepted, setAccepted] = useState(false);
  if (accepted) return <Badge tone="good" icon={Check} label={t('scan.prescription.used')} />;

  const label = t('scan.prescription.use');
  return (
    <Button
      compact
      label={label}
      spoken={format.list([label, text])}
      onPress={() => {
        onAccept();
        setAccepted(true);
      }}
    />
  );
}

export function DraftScreen(): ReactNode {
  const { t } = useWording();
  const { today } = useMoment();
  const { scan, markSaved } = usePrescriptionScan();
  const state = useObservable(scan.state);
  const { draft } = useLocalSearchParams<{ draft: string }>();
  const drug = state.step === 'read' && state.found.drugs[Number(draft)];
  if (!drug) return <Redirect href="/scan/prescription" />;

  return (
    <MedicationEditor
      draft={{ form: '', ...draftOf(drug, today) }}
      onSaved={() => {
        markSaved(drug);
        goBack();
      }}
      above={(_form, fillIn) => (
        <Card>
          <CardHeading icon={ScanText} title={t('scan.prescription.source')} />
          <PhotoView photo={state.photo} />
          <ReadValues
            drug={drug}
            offer={(field, text) => (
              <Offer text={text} onAccept={() => fillIn(draftField(drug, field, today))} />
            )}
          />
          <Text size="caption" color="muted">
            {t('scan.prescription.blanks')}
          </Text>
        </Card>
      )}
    />
  );
}
