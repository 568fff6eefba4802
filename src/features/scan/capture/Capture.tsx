import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Banner, Button, Card, Page, Text } from '../../../design';
import { useWording } from '../../../i18n';
import { useObservable, useRuntime } from '../../../runtime';
import { CameraStep } from './CameraStep';
import { PageDrawing, type DocumentKind } from './PageDrawing';
import { ReadingStep } from './ReadingStep';
import type { Problem, Scan } from './scan';

const NOTHING_FOUND = { prescription: 'noDrugs', schedule: 'noSessions' } as const;

function ProblemBanner({ problem, kind }: { problem: Problem; kind: DocumentKind }): ReactNode {
  const { t } = useWording();
  const { notifications } = useRuntime().services;
  const body = t(`scan.problem.${problem === 'nothingFound' ? NOTHING_FOUND[kind] : problem}`);
  return (
    <Banner tone="danger" icon={CircleAlert} body={body}>
      {problem === 'cameraDenied' && (
        <Button compact label={t('reminder.openSettings')} onPress={() => notifications.openSettings()} />
      )}
    </Banner>
  );
}

interface Props {
  scan: Scan<unknown>;
  kind: DocumentKind;
  onBack(): void;
}

/** The steps before a result: choosing a source, the camera, and the wait. */
export function Capture({ scan, kind, onBack }: Props): ReactNode {
  const { t } = useWording();
  const state = useObservable(scan.state);
  const title = t(`scan.${kind}.title`);
  if (state.step === 'camera') return <CameraStep title={title} scan={scan} />;
  if (state.step === 'reading') return <ReadingStep title={title} {...state} onCancel={() => scan.reset()} />;

  return (
    <Page
      title={title}
      onBack={onBack}
      footer={
        <>
          <Button icon={Camera} label={t('scan.takePhoto')} onPress={scan.openCamera} />
          <Button kind="tinted" icon={Images} label={t('scan.choosePhoto')} onPress={scan.readFromGallery} />
        </>
      }
    >
      {state.step === 'choosing' && state.problem && <ProblemBanner problem={state.problem} kind={kind} />}
      <Card>
        <PageDrawing kind={kind} />
        <Text weight="semibold" center>
          {t(`scan.${kind}.intro`)}
        </Text>
      </Card>
      <Banner tone="muted" icon={Sun} body={t('scan.tip')} />
      <Banner icon={ShieldCheck} body={t('scan.private')} />
    </Page>
  );
}
