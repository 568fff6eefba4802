import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { needsRefill, type Course } from '../../core/doses/course';
import { Badge, Column, Row, Text } from '../../design';
import { amountText, useWording } from '../../i18n';
import { useMoment } from '../../runtime';
import { supplyText } from './courseText';

export function StockLine({ course }: { course: Course }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const { stock, doseUnit } = course.medication;
  if (stock === null)
    return (
      <Text size="caption" color="muted">
        {t('stock.untracked')}
      </Text>
    );
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text size="caption" weight="bold">
          {t('stock.inStock', { amount: amountText(stock, doseUnit, wording) })}
        </Text>
        {needsRefill(course.medication, moment.today) && (
          <Badge tone="caution" icon={TriangleAlert} label={t('stock.low')} />
        )}
      </Row>
      <Text size="caption" color="muted">
        {supplyText(course, moment, wording)}
      </Text>
    </Column>
  );
}
