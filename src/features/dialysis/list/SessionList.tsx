import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Session } from '../../../core/dialysis/session';
import { sessionPages } from '../../../db/sessionsList';
import { Button, EmptyNotice, Loaded, Row, Text, space } from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment, useRecords } from '../../../runtime';
import { AddSessionButton } from '../AddSessionButton';
import { ExchangeDayCard, HemoCard } from './cards';
import { DeleteSheet } from './DeleteSheet';
import { listRows, type ListRow } from './rows';

const FIRST_UPCOMING = 1;
const MORE_UPCOMING = 12;
const FIRST_PAST = 16;

function ScanButton({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useWording();
  return (
    <Button
      kind="tinted"
      compact={compact}
      icon={ScanText}
      label={t('dialysis.scan')}
      onPress={() => router.navigate('/scan/schedule')}
    />
  );
}

export function SessionList(): ReactNode {
  const { t } = useWording();
  const { zone } = useMoment();
  const [upcoming, setUpcoming] = useState(FIRST_UPCOMING);
  const [past, setPast] = useState(FIRST_PAST);
  const [deleting, setDeleting] = useState<Session | null>(null);
  const query = useRecords(['sessionPages', upcoming, past], (db, moment) =>
    sessionPages(db, { upcoming, past }, moment),
  );
  const pages = query.isError ? undefined : query.data;
  const unfolded = upcoming > FIRST_UPCOMING;
  const rows = pages ? listRows(pages, unfolded, zone) : [];

  if (!pages || rows.every(({ kind }) => kind === 'fold')) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <Loaded query={query}>
          {() => (
            <EmptyNotice
              icon={Droplets}
              title={t('dialysis.list.emptyTitle')}
              body={t('dialysis.list.emptyBody')}
            >
              <AddSessionButton />
              <ScanButton />
            </EmptyNotice>
          )}
        </Loaded>
      </ScrollView>
    );
  }

  // Each step doubles what is read, so scrolling far back reads every row about twice in all.
  const showLater = (): void => setUpcoming(Math.max(MORE_UPCOMING, 2 * pages.upcoming.sessions.length));
  const showEarlier = (): void => setPast(2 * pages.past.sessions.length);

  const draw = (row: ListRow, index: number): ReactNode => {
    switch (row.kind) {
      case 'hemo':
        return <HemoCard date={row.date} session={row.session} onDelete={setDeleting} />;
      case 'exchanges':
        return <ExchangeDayCard day={row} onDelete={setDeleting} />;
      case 'heading':
        return (
          <Row wrap spread>
            <Text role="heading" size="heading">
              {t(row.id)}
            </Text>
            {index === 0 && <ScanButton compact />}
          </Row>
        );
      case 'fold':
        return (
          <Row wrap>
            {pages.upcoming.more && (
              <Button grow compact kind="plain" label={t('common.showMore')} onPress={showLater} />
            )}
            {unfolded && (
              <Button
                grow
                compact
                kind="plain"
                label={t('common.hide')}
                onPress={() => setUpcoming(FIRST_UPCOMING)}
              />
            )}
          </Row>
        );
    }
  };

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => <View style={styles.row}>{draw(item, index)}</View>}
        onEndReached={pages.past.more ? showEarlier : undefined}
        onEndReachedThreshold={1}
        drawDistance={200}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {deleting && <DeleteSheet session={deleting} onClose={() => setDeleting(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.md },
  list: { paddingTop: 6, paddingBottom: space.lg },
  row: { paddingHorizontal: space.md, paddingVertical: 6 },
});
