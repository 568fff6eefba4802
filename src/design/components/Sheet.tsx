import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import { MAX_SHEET_WIDTH, corner, space } from '../tokens';
import { Button, IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Column, Direction, Row } from './Layout';
import { NoticeOutlet } from './Notices';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
}

function Panel({ title, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Direction style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={[styles.dock, { paddingTop: top + space.lg }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <FadeIn style={styles.sheet}>
          <Row spread style={styles.top}>
            <Text role="heading" size="title">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </FadeIn>
      </KeyboardAvoidingView>
      <NoticeOutlet failuresOnly />
    </Direction>
  );
}

/** A bottom sheet. It is open for as long as it is rendered. It covers the tab bar, so it has its own safe area. */
export function Sheet(props: PropsWithChildren<Props>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <Panel {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm(): unknown;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
}: ConfirmProps): ReactNode {
  const { t } = useWording();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{body}</Text>
      <Column>
        <Button kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
        <Button kind="tinted" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    backgroundColor: colors.card,
    borderTopStartRadius: corner.card,
    borderTopEndRadius: corner.card,
  },
  top: { padding: space.md, paddingStart: space.lg, paddingBottom: space.sm },
  body: { paddingHorizontal: space.lg, gap: space.md },
}));
