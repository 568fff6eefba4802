import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import { TARGET, space } from '../tokens';
import { useArrows } from './arrows';
import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Column, Row } from './Layout';
import { TitledText } from './TitledText';

interface Props {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the children scroll by themselves, as a long list does. They then bring their own padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Page({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  scroll = true,
  scrollRef,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { Back } = useArrows();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingTop: top }]}
    >
      <Row style={styles.header}>
        {onBack && <IconButton icon={Back} label={t('common.back')} onPress={onBack} />}
        <TitledText
          role="heading"
          size={onBack ? 'title' : 'display'}
          weight="bold"
          maxFontSizeMultiplier={1.4}
          numberOfLines={3}
          subtitle={subtitle}
        >
          {title}
        </TitledText>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
          <FadeIn style={[styles.body, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}>
            {children}
          </FadeIn>
        </ScrollView>
      ) : (
        <Column gap="none" fill>
          {children}
        </Column>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: 12 + bottom }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: TARGET + space.lg,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
    gap: 12,
  },
  body: { padding: space.md, paddingTop: space.sm, gap: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: 12,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
