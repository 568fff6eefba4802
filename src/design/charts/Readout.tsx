import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n';
import { Button, IconButton } from '../components/Button';
import { Column, Direction, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { themed } from '../theme';
import { space } from '../tokens';

export interface Reading {
  title: string;
  lines: string[];
  actions?: { label: string; spoken?: string; onPress(): unknown }[];
}

interface Props {
  reading: Reading;
  isFirst: boolean;
  isLast: boolean;
  onStep(by: number): void;
}

/** The values at a chosen point. Its arrows follow the chart, which runs left to right. */
export function Readout({ reading: { title, lines, actions }, isFirst, isLast, onStep }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Column style={styles.panel}>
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
      {actions && (
        <Row wrap>
          {actions.map((action, index) => (
            <Button key={index} compact grow {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  panel: { borderRadius: 22, padding: space.sm, backgroundColor: colors.mutedTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  values: { flex: 1 },
}));
