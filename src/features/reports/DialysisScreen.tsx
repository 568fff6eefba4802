import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Page, Row, space, Tap, Text, themed } from '../../design';
import { useWording } from '../../i18n';
import { useBackUnlessTab } from '../../runtime';
import { SessionList, SessionListActions } from '../dialysis';
import { Reports } from './Reports';

const VIEWS = [
  { view: 'sessions', label: 'reports.sessions' },
  { view: 'reports', label: 'reports.title' },
] as const;

function ViewSwitch({ shown }: { shown: (typeof VIEWS)[number]['view'] }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch" role="radiogroup" aria-label={t('tab.dialysis')} style={styles.bar}>
      {VIEWS.map(({ view, label }) => (
        <Tap
          key={view}
          role="radio"
          aria-checked={view === shown}
          label={t(label)}
          onPress={() => router.setParams({ view })}
          style={[styles.choice, view === shown && styles.chosen]}
        >
          <Text weight="bold" color={view === shown ? 'accent' : 'muted'} center maxFontSizeMultiplier={1.4}>
            {t(label)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

export function DialysisScreen(): ReactNode {
  const { t } = useWording();
  const shown = useLocalSearchParams().view === 'reports' ? 'reports' : 'sessions';
  return (
    <Page
      title={t('tab.dialysis')}
      onBack={useBackUnlessTab('dialysis')}
      actions={shown === 'sessions' && <SessionListActions />}
      scroll={false}
    >
      <ViewSwitch shown={shown} />
      {shown === 'sessions' ? <SessionList /> : <Reports />}
    </Page>
  );
}

const useStyles = themed((colors) => ({
  bar: { paddingHorizontal: space.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  choice: {
    flex: 1,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.accent },
}));
