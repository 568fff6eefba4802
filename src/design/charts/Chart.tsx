import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, type GestureResponderEvent } from 'react-native';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { space } from '../tokens';
import { Canvas } from './Canvas';
import type { Graph, Spot } from './drawing';
import { Readout, type Reading } from './Readout';

/** A place that a tap can choose. Its words are made only when it is chosen. */
export interface Stop {
  day: number;
  read(): Reading;
}

export interface ChartProps {
  graph: Graph;
  /** The chart in words, for screen readers. They step through its values in the readout. */
  label: string;
  /** Oldest first. */
  stops: readonly Stop[];
  height?: number;
}

/** The narrowest unscaled width at which the axis labels do not overlap. */
const MIN_DRAWING_WIDTH = 220;

function Legend({ legend }: Pick<Graph, 'legend'>): ReactNode {
  return (
    <Row wrap style={styles.legend}>
      {legend.map(({ label, swatch }) => (
        <Row key={label} style={styles.key}>
          <Canvas drawing={swatch} />
          <Text size="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function Chart({ graph, label, stops, height = 180 }: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [choice, setChoice] = useState<{ index: number; day?: number }>({ index: -1 });
  const touched = useRef<Spot | null>(null);
  const { fontScale } = useWindowDimensions();
  const scale = Math.max(1, Math.min(fontScale, width / MIN_DRAWING_WIDTH));
  const drawing = width > 0 ? graph.draw({ width: width / scale, height }) : null;
  // A choice lapses when another period puts another day in its place.
  const index = stops[choice.index]?.day === choice.day ? choice.index : -1;
  const chosen = stops[index];
  const setIndex = (next: number): void => setChoice({ index: next, day: stops[next]?.day });

  function noteTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    touched.current = Number.isFinite(locationX) ? { x: locationX / scale, y: locationY / scale } : null;
  }

  // A key or a screen reader presses without a place, and starts at the newest stop.
  function choose(): void {
    const spot = touched.current;
    touched.current = null;
    const distances = stops.map(({ day }) => (spot && drawing ? drawing.distance(day, spot) : -day));
    const nearest = distances.indexOf(Math.min(...distances));
    setIndex(nearest === index ? -1 : nearest);
  }

  return (
    <Column>
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={chosen !== undefined}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        onPressIn={noteTouch}
        onPress={choose}
        style={{ height: height * scale }}
      >
        {drawing && <Canvas drawing={drawing} scale={scale} over={chosen && drawing.highlight(chosen.day)} />}
      </Pressable>
      {chosen && (
        <Readout
          reading={chosen.read()}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
          onStep={(by) => setIndex(index + by)}
        />
      )}
      {graph.legend.length > 0 && <Legend legend={graph.legend} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.md },
  key: { gap: 6, flexShrink: 1 },
});
