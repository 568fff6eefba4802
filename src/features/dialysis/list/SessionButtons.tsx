import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Session } from '../../../core/dialysis/session';
import { Button, IconButton, Row } from '../../../design';
import { useWording, whenText } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { openSession } from '../openSession';

export interface SessionProps {
  session: Session;
  onDelete(session: Session): void;
}

export function SessionButtons({
  session,
  onDelete,
  iconsOnly,
}: SessionProps & { iconsOnly?: boolean }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const when = whenText(session.scheduledStart, useMoment(), wording);
  const buttons = [
    { kind: 'tinted', icon: Pencil, label: t('common.edit'), onPress: () => openSession(session.id) },
    { kind: 'dangerTinted', icon: Trash, label: t('common.delete'), onPress: () => onDelete(session) },
  ] as const;
  return (
    <Row wrap={!iconsOnly}>
      {buttons.map((button) => {
        const spoken = format.list([button.label, when]);
        if (iconsOnly) return <IconButton key={button.kind} {...button} label={spoken} />;
        return <Button key={button.kind} grow compact {...button} spoken={spoken} />;
      })}
    </Row>
  );
}
