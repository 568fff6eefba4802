import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { corner, IconTile, Sheet, space, Tap, themed } from '../../../design';
import { useWording } from '../../../i18n';
import type { Photo } from '../../../services/scanner/scanner';

/** At this width the print of a whole page can be read. */
const ENLARGED_WIDTH = 760;

export function PhotoFrame({ photo }: { photo?: Photo }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {photo && <Image source={{ uri: photo.uri }} resizeMode="contain" style={styles.whole} />}
    </View>
  );
}

/** The photo, which a tap enlarges. */
export function PhotoView({ photo }: { photo: Photo }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Tap label={t('scan.enlarge')} onPress={() => setEnlarged(true)}>
        <PhotoFrame photo={photo} />
        <View style={styles.lens}>
          <IconTile icon={ZoomIn} size={36} />
        </View>
      </Tap>
      {enlarged && (
        <Sheet title={t('scan.photo')} onClose={() => setEnlarged(false)}>
          <ScrollView horizontal tabIndex={0}>
            <Image
              accessible
              aria-label={t('scan.photo')}
              source={{ uri: photo.uri }}
              style={{ width: ENLARGED_WIDTH, height: (ENLARGED_WIDTH * photo.height) / photo.width }}
            />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  frame: { height: 220, borderRadius: corner.field, overflow: 'hidden', backgroundColor: colors.mutedTint },
  whole: { flex: 1 },
  lens: { position: 'absolute', bottom: space.sm, end: space.sm },
}));
