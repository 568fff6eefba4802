import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Tap, Text, space, themed, useColors } from '../../design';
import { useWording } from '../../i18n';
import { MODE_TABS, useSettings } from '../../runtime';
import { TabPill } from './TabPill';
import { TABS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const colors = useColors();
  const names: TabName[] = ['index', 'medications', MODE_TABS[useSettings().mode], 'assistant', 'more'];
  const active = names.find((name) => name === state.routes[state.index]?.name) ?? 'more';

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabPill index={names.indexOf(active)} />
      <Row gap="none" align="start" role="tablist">
        {names.map((name) => {
          const Icon = TABS[name].icon;
          const color = name === active ? 'accent' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={name === active}
              label={t(`tab.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon size={22} color={colors[color]} />
              <Text
                size="small"
                weight="semibold"
                color={color}
                center
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(`tab.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  tab: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 12, paddingBottom: space.sm },
  // A long label may borrow its neighbours' margins.
  label: { maxWidth: '120%', marginHorizontal: -6, letterSpacing: -0.2 },
}));
