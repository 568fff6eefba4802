import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import { corner, space } from '../tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

/** Says why there is nothing here. Children are the buttons for what to do next. */
export function EmptyNotice({
  icon,
  title,
  body,
  children,
}: PropsWithChildren<{ icon: LucideIcon; title: string; body?: string }>): ReactNode {
  return (
    <Card style={useStyles().roomy}>
      <Column align="center">
        <IconTile icon={icon} size={64} />
      </Column>
      <Column gap="xs">
        <Text size="heading" center>
          {title}
        </Text>
        {body ? (
          <Text color="muted" center>
            {body}
          </Text>
        ) : null}
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Card>
  );
}

function Placeholder(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={[styles.bar, styles.short]} />
      <View style={styles.bar} />
      <View style={styles.bar} />
    </Card>
  );
}

/** Shows a query's loading or error state, and otherwise its data through `children`. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const { t } = useWording();
  if (query.isError) {
    return (
      <EmptyNotice icon={CircleAlert} title={t('common.loadFailed')} body={t('common.loadFailedBody')}>
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyNotice>
    );
  }
  return query.isPending ? <Placeholder /> : children(query.data);
}

const useStyles = themed((colors) => ({
  roomy: { padding: space.lg },
  bar: { height: 18, borderRadius: corner.pill, backgroundColor: colors.mutedTint },
  short: { width: '45%' },
}));
