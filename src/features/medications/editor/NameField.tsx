import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import drugNames from '../../../content/drugs.jsonc';
import { createDrugLookup, type DrugList } from '../../../core/drugs';
import { Chip, FormText, Row } from '../../../design';
import { useWording } from '../../../i18n';
import { useContent } from '../../../runtime';
import type { MedicationForm } from './values';

const SUGGESTIONS = 4;

function useDrugLookup(): ReturnType<typeof createDrugLookup> | undefined {
  const { data } = useContent<DrugList>(drugNames);
  return data && createDrugLookup(data);
}

/** The name, with suggestions from the bundled list while it is being typed. */
export function NameField({ form: { control, setValue } }: { form: MedicationForm }): ReactNode {
  const { t } = useWording();
  const lookUp = useDrugLookup();
  const typed = useWatch({ control, name: 'name' });
  const [typing, setTyping] = useState(false);
  const matches = typing && lookUp ? lookUp(typed, SUGGESTIONS) : [];

  function edit(): void {
    setTyping(true);
    setValue('externalDrugId', null);
  }

  function accept(id: string, name: string): void {
    setTyping(false);
    setValue('name', name, { shouldDirty: true });
    setValue('externalDrugId', id);
  }

  const suggestions = matches.length > 0 && (
    <Row wrap role="group" aria-label={t('editor.suggestions')}>
      {matches.map(({ id, name, generic }) => (
        <Chip
          key={id}
          label={name === generic ? name : t('common.pair', { first: name, second: generic })}
          onPress={() => accept(id, name)}
        />
      ))}
    </Row>
  );
  return (
    <FormText
      control={control}
      name="name"
      label={t('editor.name')}
      autoCorrect={false}
      onChange={edit}
      below={suggestions}
    />
  );
}
