import type { ReactNode } from 'react';
import type { Adherence } from '../../core/doses/adherence';
import { Column, Ring, Row, Text } from '../../design';
import { useWording } from '../../i18n';
import { DoseBadge } from './DoseBadge';

const COUNTED = ['taken', 'skipped', 'missed'] as const;

export function AdherenceFigures({ adherence }: { adherence: Adherence }): ReactNode {
  const { format } = useWording();
  return (
    <Row gap="lg">
      <Ring percent={adherence.percent} size={100} />
      <Column fill>
        {COUNTED.map((status) => (
          <Row key={status} spread accessible>
            <DoseBadge status={status} />
            <Text weight="bold">{format.number(adherence[status])}</Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}
