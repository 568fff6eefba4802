import type { ReactNode } from 'react';
import { SUPPORTED_DATES, addMonths, monthOf, type Month } from '../../core/time';
import { useWording } from '../../i18n';
import { useArrows } from './arrows';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  month: Month;
  last?: Month;
  onChange(month: Month): void;
}

export function MonthStepper({ month, last, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { Back, Forward } = useArrows();
  return (
    <Row spread>
      <IconButton
        icon={Back}
        label={t('common.previousMonth')}
        disabled={month <= monthOf(SUPPORTED_DATES.from)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" aria-live="polite" size="heading" center>
        {format.month(month)}
      </Text>
      <IconButton
        icon={Forward}
        label={t('common.nextMonth')}
        disabled={month >= (last ?? monthOf(SUPPORTED_DATES.to))}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
