import type { LucideIcon } from 'lucide-react-native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button, LinkRow, Sheet } from '../../design';
import { useWording } from '../../i18n';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
}

/** A row that opens its children in a sheet. */
export function SheetRow({ children, ...row }: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <LinkRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={close}>
          {children}
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
