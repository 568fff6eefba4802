import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Direction } from '../components/Layout';
import { Text } from '../components/Text';
import { useColors } from '../theme';
import { TEXT_SIZES } from '../type';
import type { Drawing, Shape } from './drawing';

const LABEL = { width: 96, height: 18 };

function ShapePath({ shape }: { shape: Shape }): ReactNode {
  const colors = useColors();
  const id = useId();
  const fill = shape.fill ? colors[shape.fill] : 'none';
  return (
    <>
      {shape.fades && (
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fill} stopOpacity={0.24} />
            <Stop offset="1" stopColor={fill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={shape.path}
        fill={shape.fades ? `url(#${id})` : fill}
        stroke={shape.stroke && colors[shape.stroke]}
        strokeWidth={shape.strokeWidth}
        strokeDasharray={shape.dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={shape.opacity}
      />
    </>
  );
}

interface CanvasProps {
  drawing: Drawing;
  over?: readonly Shape[];
  /** Multiplies every coordinate, stroke width and label size of `drawing`. */
  scale?: number;
}

/** Labels are ordinary text, so that they get the app's font and the system's shaping of Arabic and Thai. */
export function Canvas({ drawing, over = [], scale = 1 }: CanvasProps): ReactNode {
  const { width, height, shapes, labels } = drawing;
  const scaledSize = { width: width * scale, height: height * scale };
  const labelFont = { fontSize: TEXT_SIZES.small * scale, lineHeight: LABEL.height * scale };
  return (
    <Direction ltr aria-hidden style={[styles.canvas, scaledSize]}>
      <Svg {...scaledSize} viewBox={`0 0 ${width} ${height}`}>
        {[...shapes, ...over].map((shape, index) => (
          <ShapePath key={index} shape={shape} />
        ))}
      </Svg>
      {labels.map(({ x, y, text, leads }, index) => (
        <Text
          key={index}
          size="small"
          color="muted"
          center
          allowFontScaling={false}
          style={[
            styles.label,
            labelFont,
            { top: (y - LABEL.height / 2) * scale },
            leads
              ? { right: (width - x) * scale }
              : { left: (x - LABEL.width / 2) * scale, width: LABEL.width * scale },
          ]}
        >
          {text}
        </Text>
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  label: { position: 'absolute' },
});
