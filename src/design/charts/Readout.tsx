import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n';
import { IconButton } from '../components/Button';
import { Column, Direction } from '../components/Layout';
import { Text } from '../components/Text';
import { themed } from '../theme';
import { space } from '../tokens';
import { ValueLink, type ValueLinkProps } from './ValueLink';

export interface Reading {
  title: string;
  lines: string[];
  links?: ValueLinkProps[];
}

interface Props {
  reading: Reading;
  isFirst: boolean;
  isLast: boolean;
  onStep(by: number): void;
}

/** The values at a chosen point. Its arrows follow the chart, which runs left to right. */
export function Readout({ reading: { title, lines, links }, isFirst, isLast, onStep }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Column gap="none" style={styles.panel}>
      <Direction ltr style={styles.row}>
        <IconButton
          kind="plain"
          icon={ChevronLeft}
          label={t('chart.earlier')}
          disabled={isFirst}
          onPress={() => onStep(-1)}
        />
        <Direction accessible role="status" aria-live="polite" style={styles.values}>
          <Text size="caption" color="muted" center>
            {title}
          </Text>
          {lines.map((line) => (
            <Text key={line} weight="bold" center>
              {line}
            </Text>
          ))}
        </Direction>
        <IconButton
          kind="plain"
          icon={ChevronRight}
          label={t('chart.later')}
          disabled={isLast}
          onPress={() => onStep(1)}
        />
      </Direction>
      {links?.map((link, index) => (
        <View key={index} style={styles.link}>
          <ValueLink {...link} />
        </View>
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  panel: { borderRadius: 18, backgroundColor: colors.accentTint },
  link: { paddingHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  values: { flex: 1 },
}));
