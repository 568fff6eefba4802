import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Report } from '../../../core/reports';
import { Column, IconTile, Row, space, TapCard, Text, useColors, type Tone, useRoom } from '../../../design';
import { widestWordOf } from '../../../design/charts';
import { useWording } from '../../../i18n';
import { tilesOf, type Tile } from '../headlines';
import type { SectionKey } from '../sections';
import { SECTION_ICONS } from './icons';
import { Amount } from './Measures';
import { useHalfWidth } from './useHalfWidth';

const PADDING = 14;

/** More fluid or a lower pressure is neither good nor bad, so only completion and wellness take a colour. */
function toneOf({ key, change }: Tile): Tone {
  if (!change?.direction || (key !== 'completion' && key !== 'wellness')) return 'muted';
  return change.direction > 0 ? 'good' : 'caution';
}

function Comparison({ tile }: { tile: Tile }): ReactNode {
  const colors = useColors();
  const { change, previous } = tile;
  const tone = toneOf(tile);
  const Arrow = change && change.direction > 0 ? ArrowUp : ArrowDown;
  return (
    <Row wrap gap="none" style={[styles.comparison, { borderTopColor: colors.hairline }]}>
      {change && (
        <Row style={styles.change}>
          {change.direction !== 0 && <Arrow size={13} strokeWidth={3} color={colors[tone]} />}
          <Text size="caption" weight="bold" color={tone === 'muted' ? 'text' : tone}>
            {change.text}
          </Text>
        </Row>
      )}
      <Text size="small" color="muted">
        {previous}
      </Text>
    </Row>
  );
}

interface TileProps {
  tile: Tile;
  /** The same for every tile, so that all the titles drop below their icons together. */
  titleWidth: number;
  onPress(): void;
}

function HeadlineTile({ tile, titleWidth, onPress }: TileProps): ReactNode {
  const { format } = useWording();
  const half = useHalfWidth(Math.max(136, titleWidth + 2 * PADDING));
  const { section, title, value, unit, caption, change, previous } = tile;
  const spoken = [
    title,
    unit ? `${value} ${unit}` : value,
    caption,
    ...(change ? [change.text] : []),
    previous,
  ];
  return (
    <TapCard label={format.list(spoken)} onPress={onPress} style={[styles.tile, half]}>
      <Row wrap>
        <IconTile icon={SECTION_ICONS[section]} size={28} />
        <Text size="caption" weight="bold" style={useRoom(titleWidth)}>
          {title}
        </Text>
      </Row>
      <Column gap="none" style={styles.grow}>
        <Amount value={value} unit={unit} size="display" />
        <Text size="small" color="muted">
          {caption}
        </Text>
      </Column>
      <Comparison tile={tile} />
    </TapCard>
  );
}

export function Overview({
  report,
  onPick,
}: {
  report: Report;
  onPick(section: SectionKey): void;
}): ReactNode {
  const tiles = tilesOf(report, useWording());
  const titleWidth = widestWordOf(tiles.map(({ title }) => title));
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {tiles.map((tile) => (
        <HeadlineTile
          key={tile.section}
          tile={tile}
          titleWidth={titleWidth}
          onPress={() => onPick(tile.section)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 12 },
  tile: { padding: PADDING, gap: space.sm },
  grow: { flexGrow: 1 },
  comparison: { columnGap: 6, paddingTop: space.sm, borderTopWidth: 1 },
  change: { gap: 2, flexShrink: 1 },
});
