import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useColors } from '../theme';
import { MAX_SHEET_WIDTH, space } from '../tokens';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

type Kind = 'confirm' | 'fail' | 'announce';

interface Notice {
  kind: Kind;
  text: string;
}

/** `confirm` and `fail` show a short message. `announce` is for screen readers alone. */
export type Notices = Record<Kind, (text: string) => void>;

const SHOWN_MS: Record<Kind, number> = { confirm: 3000, announce: 3000, fail: 7000 };

const NoticesContext = createContext<Notices | null>(null);
const CurrentNotice = createContext<Notice | null>(null);

export function useNotices(): Notices {
  const notices = use(NoticesContext);
  if (!notices) throw new Error('useNotices needs a NoticesProvider');
  return notices;
}

export function NoticesProvider({ children }: PropsWithChildren): ReactNode {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [notices] = useState((): Notices => {
    const show = (kind: Kind) => (text: string) => setNotice({ kind, text });
    return { confirm: show('confirm'), fail: show('fail'), announce: show('announce') };
  });

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => setNotice(null), SHOWN_MS[notice.kind]);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NoticesContext value={notices}>
      <CurrentNotice value={notice}>
        {children}
        <NoticeOutlet />
      </CurrentNotice>
    </NoticesContext>
  );
}

/** Draws the current notice. A sheet has its own for failures, since it covers the app's. */
export function NoticeOutlet({ failuresOnly }: { failuresOnly?: boolean }): ReactNode {
  const notice = use(CurrentNotice);
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const failed = notice?.kind === 'fail';
  if (failuresOnly && !failed) return null;

  const Icon = failed ? CircleAlert : CircleCheck;
  return (
    <View aria-live={Platform.select({ web: 'polite' })} style={[styles.outlet, { top: top + space.sm }]}>
      {notice?.kind === 'announce' && (
        <Text aria-hidden={Platform.OS !== 'web'} style={styles.unseen}>
          {notice.text}
        </Text>
      )}
      {notice && notice.kind !== 'announce' && (
        <FadeIn style={styles.toast}>
          <Icon size={20} color={failed ? colors.danger : colors.good} />
          <Text size="caption" weight="bold">
            {notice.text}
          </Text>
        </FadeIn>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  outlet: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  unseen: { width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    padding: space.md,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
}));
