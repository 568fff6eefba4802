import type { ReactNode } from 'react';
import type { EntryId } from '../../core/assistant';
import { Chip, Row, themed } from '../../design';

export interface Asker {
  /** An entry's question in the current language. */
  textOf(entry: EntryId): string;
  ask(entry: EntryId): Promise<unknown>;
}

interface Props {
  /** Names the group for screen readers. */
  label: string;
  entries: readonly EntryId[];
  asker: Asker;
}

export function Questions({ label, entries, asker }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="group" aria-label={label}>
      {entries.map((entry) => (
        <Chip key={entry} label={asker.textOf(entry)} onPress={() => asker.ask(entry)} style={styles.chip} />
      ))}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  chip: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.accent, paddingHorizontal: 14 },
}));
