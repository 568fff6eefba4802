import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { TimelineEntry } from '../../core/library';
import { Badge, Column, Direction, Row, Text, corner, themed } from '../../design';
import { useWording } from '../../i18n';
import { timelineScale, type TimelineScale } from './timelineScale';

function Axis({ scale }: { scale: TimelineScale }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <Direction ltr aria-hidden style={styles.axis}>
      <Text size="small" color="muted" maxFontSizeMultiplier={1.2}>
        {format.number(0)}
      </Text>
      {scale.ticks.slice(1).map(({ months, at }) => (
        <View key={months} style={[styles.tick, { left: `${at - TICK_WIDTH / 2}%` }]}>
          <Text size="small" color="muted" center maxFontSizeMultiplier={1.2}>
            {months < 12
              ? t('library.axisMonths', { value: months })
              : t('library.axisYears', { value: months / 12 })}
          </Text>
        </View>
      ))}
    </Direction>
  );
}

function Bars({ entry, scale }: { entry: TimelineEntry; scale: TimelineScale }): ReactNode {
  const styles = useStyles();
  const { full } = entry;
  const between = (from: number, to: number | null): ViewStyle => ({
    left: `${scale.place(from)}%`,
    right: to === null ? 0 : `${100 - scale.place(to)}%`,
  });
  return (
    <Direction ltr aria-hidden style={styles.track}>
      {scale.ticks.slice(1).map(({ at }) => (
        <View key={at} style={[styles.gridLine, { left: `${at}%` }]} />
      ))}
      {full && (
        <View
          style={[
            styles.bar,
            styles.full,
            full.weekTo === null && styles.openEnded,
            between(full.weekFrom, full.weekTo),
          ]}
        />
      )}
      <View style={[styles.bar, styles.begins, between(entry.weekFrom, entry.weekTo)]} />
    </Direction>
  );
}

function Legend(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Row wrap gap="md" aria-hidden>
      {(['begins', 'full'] as const).map((phase) => (
        <Row key={phase}>
          <View style={[styles.swatch, styles[phase]]} />
          <Text size="caption" weight="semibold">
            {t(`library.${phase}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A range chart. Each row also gives its ranges in words, which is all that a screen reader meets. */
export function TimelineChart({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const scale = timelineScale(entries);
  // Without a full effect, a range is the window in which something happens and not its onset.
  const phased = entries.some(({ full }) => full);
  return (
    <Column gap="md">
      <Text size="caption" color="muted">
        {t('library.axis')}
      </Text>
      {phased && <Legend />}
      <Axis scale={scale} />
      <Column role="list" gap="md">
        {entries.map((entry) => (
          <Column key={entry.effect} role="listitem" accessible gap="xs">
            <Row spread wrap gap="xs">
              <Text weight="semibold">{entry.effect}</Text>
              {entry.permanent && <Badge tone="muted" icon={InfinityIcon} label={t('library.permanent')} />}
            </Row>
            <Bars entry={entry} scale={scale} />
            <Row wrap gap="none" style={styles.ranges}>
              <Text size="caption" color="muted">
                {phased ? t('library.beginsWhen', { when: entry.when }) : entry.when}
              </Text>
              {entry.full && (
                <Text size="caption" color="muted">
                  {t('library.fullWhen', { when: entry.full.when })}
                </Text>
              )}
            </Row>
          </Column>
        ))}
      </Column>
      {scale.stretched && (
        <Column>
          <Axis scale={scale} />
          <Text size="caption" color="muted">
            {t('library.stretched')}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const TICK_WIDTH = 20;
const BAR_HEIGHT = 14;

const useStyles = themed((colors) => ({
  axis: { flexDirection: 'row' },
  tick: { position: 'absolute', width: `${TICK_WIDTH}%` },
  track: { height: BAR_HEIGHT, borderRadius: 4, backgroundColor: colors.mutedTint },
  gridLine: {
    position: 'absolute',
    width: 2,
    marginLeft: -1,
    height: BAR_HEIGHT,
    backgroundColor: colors.card,
  },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  swatch: { width: 26, height: BAR_HEIGHT, borderRadius: corner.pill },
  begins: { backgroundColor: colors.accent },
  full: { backgroundColor: colors.accentTint, borderWidth: 2, borderColor: colors.accent },
  openEnded: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  ranges: { columnGap: 12 },
}));
