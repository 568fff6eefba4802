import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, corner, IconButton, Page, space, themed } from '../../../design';
import { useWording } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import type { Shutter } from '../../../services/scanner/scanner';
import type { Scan } from './scan';

export function CameraStep({ title, scan }: { title: string; scan: Scan<unknown> }): ReactNode {
  const { t } = useWording();
  const { Viewfinder } = useRuntime().services.scanner.camera;
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <Page
      title={title}
      scroll={false}
      onBack={() => scan.reset()}
      actions={
        <IconButton
          role="switch"
          aria-checked={torch}
          kind={torch ? 'primary' : 'tinted'}
          icon={torch ? Flashlight : FlashlightOff}
          label={t('scan.light')}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={
        <Button
          icon={Camera}
          label={t('scan.takePhoto')}
          disabled={!ready}
          onPress={() => shutter.current && scan.readShot(shutter.current.take)}
        />
      }
    >
      <View style={useStyles().viewfinder}>
        <Viewfinder
          ref={shutter}
          torch={torch}
          onReady={() => setReady(true)}
          onError={() => scan.reset('cameraFailed')}
        />
      </View>
    </Page>
  );
}

const useStyles = themed((colors) => ({
  viewfinder: {
    flex: 1,
    margin: space.md,
    marginTop: space.sm,
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
