import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../mark';
import { themed, useColors } from '../theme';
import { space } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

function Mark(): ReactNode {
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 100 100">
      <Path d={MARK.moon} fill={MARK.moonColor} />
      {MARK.waves.map((wave, index) => (
        <Path
          key={wave}
          d={wave}
          fill="none"
          stroke={MARK.waveColors[index]}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

/** A page that opens on the sea-blue header, which fades into the page behind the first cards. */
export function HeaderPage({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      {focused && <StatusBar style="light" />}
      <ScrollView style={styles.page} keyboardShouldPersistTaps="handled">
        <Row style={styles.header}>
          <Column gap="none" fill>
            <Text role="heading" size="display" color="onHeader" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text color="onHeader" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          </Column>
          <Mark />
        </Row>
        <View>
          <LinearGradient colors={[colors.header, colors.page]} style={styles.fade} />
          <View style={[styles.body, { paddingBottom: space.lg + bottom }]}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const FADE_HEIGHT = 200;

const useStyles = themed((colors) => ({
  frame: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.page },
  header: { backgroundColor: colors.header, paddingHorizontal: 20, paddingVertical: space.md },
  fade: { position: 'absolute', top: -1, start: 0, end: 0, height: FADE_HEIGHT },
  body: { minHeight: FADE_HEIGHT, paddingHorizontal: space.md, gap: space.md },
}));
