import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useEffect, useState, type ReactNode } from 'react';
import type { Prescription, ReadDrug } from '../../../core/prescription';
import { Badge, Button, Card, CardHeading, ConfirmSheet, Page, Row, useNotices } from '../../../design';
import { useWording } from '../../../i18n';
import type { Photo } from '../../../services/scanner/scanner';
import { formIcon } from '../../medications';
import { PhotoView } from '../capture/PhotoView';
import { usePrescriptionScan } from './PrescriptionLayout';
import { ReadValues } from './ReadValues';

function DraftCard({ drug, index, saved }: { drug: ReadDrug; index: number; saved: boolean }): ReactNode {
  const { t, format } = useWording();
  const review = t('scan.prescription.review');
  return (
    <Card>
      <CardHeading icon={formIcon(drug.form?.value ?? 'other')} title={drug.name.value}>
        {saved && <Badge tone="good" icon={Check} label={t('scan.prescription.saved')} />}
      </CardHeading>
      {!saved && (
        <>
          <ReadValues drug={drug} />
          <Button
            label={review}
            spoken={format.list([review, drug.name.value])}
            onPress={() => router.navigate(`/scan/prescription/${index}`)}
          />
        </>
      )}
    </Card>
  );
}

interface Props {
  photo: Photo;
  prescription: Prescription;
  onLeave(): void;
}

export function Drafts({ photo, prescription: { drugs, language, detected }, onLeave }: Props): ReactNode {
  const { t } = useWording();
  const { scan, saved } = usePrescriptionScan();
  const { announce } = useNotices();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<{ go(): void } | null>(null);
  const unsaved = drugs.filter((drug) => !saved.includes(drug)).length;
  const isBegun = unsaved < drugs.length;
  // Someone who has saved some of the drafts may believe that all are in.
  const isHalfDone = isBegun && unsaved > 0;
  usePreventRemove(isHalfDone, ({ data }) => setAsking({ go: () => navigation.dispatch(data.action) }));
  const scanAgain = (): void => (isHalfDone ? setAsking({ go: scan.reset }) : scan.reset());

  const found = t('scan.prescription.found', { count: drugs.length });
  useEffect(() => announce(found), [announce, found]);

  return (
    <Page
      title={t('scan.prescription.title')}
      onBack={onLeave}
      footer={
        isBegun && <Button kind={unsaved ? 'tinted' : 'primary'} label={t('common.done')} onPress={onLeave} />
      }
    >
      <Card>
        <PhotoView photo={photo} />
        <Row>
          <Badge
            icon={Languages}
            tone={detected ? 'accent' : 'caution'}
            label={t(`scan.prescription.${detected ? 'language' : 'languageAssumed'}`, {
              language: t(`scan.languages.${language}`),
            })}
          />
        </Row>
      </Card>
      <CardHeading title={found} subtitle={t('scan.prescription.compare')} />
      {drugs.map((drug, index) => (
        <DraftCard key={index} drug={drug} index={index} saved={saved.includes(drug)} />
      ))}
      <Button kind="plain" icon={ScanText} label={t('scan.again')} onPress={scanAgain} />
      {asking && (
        <ConfirmSheet
          danger
          title={t('scan.prescription.leaveTitle')}
          body={t('scan.prescription.unsaved', { count: unsaved })}
          confirmLabel={t('leave.discard')}
          onConfirm={() => {
            setAsking(null);
            asking.go();
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </Page>
  );
}
