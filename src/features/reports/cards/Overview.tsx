import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Report } from '../../../core/reports';
import { Column, IconTile, Row, space, TapCard, Text, useColors, type Tone } from '../../../design';
import { useWording } from '../../../i18n';
import { tilesOf, type Tile } from '../headlines';
import type { SectionKey } from '../sections';
import { SECTION_ICONS } from './icons';
import { Amount } from './Measures';
import { useHalfWidth } from './useHalfWidth';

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

function HeadlineTile({ tile, onPress }: { tile: Tile; onPress(): void }): ReactNode {
  const { format } = useWording();
  const half = useHalfWidth(136);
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
      <Row>
        <IconTile icon={SECTION_ICONS[section]} size={28} />
        <Text size="caption" weight="bold">
          {title}
        </Text>
      </Row>
      <Column gap="none" style={styles.figure}>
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
  const wording = useWording();
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {tilesOf(report, wording).map((tile) => (
        <HeadlineTile key={tile.section} tile={tile} onPress={() => onPick(tile.section)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 12 },
  tile: { padding: 14, gap: space.sm },
  figure: { flexGrow: 1 },
  comparison: { columnGap: 6, paddingTop: space.sm, borderTopWidth: 1 },
  change: { gap: 2, flexShrink: 1 },
});
