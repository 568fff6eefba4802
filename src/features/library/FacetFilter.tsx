import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { facetOptions, type ArticleFilter, type ArticleSearch, type Facet } from '../../core/library';
import { Button, Choices, Sheet } from '../../design';
import { useWording } from '../../i18n';

interface Props {
  facet: Facet;
  filter: ArticleFilter;
  search: ArticleSearch;
  onChange(filter: ArticleFilter): void;
}

/** Offers only the values that the other facets leave, so no choice leads to an empty list. */
export function FacetFilter({ facet, filter, search, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const [open, setOpen] = useState(false);
  const name = t(`library.facet.${facet}`);
  const options = facetOptions(search({ ...filter, query: '', [facet]: undefined }), facet);
  const chosen = options.find(({ value }) => value === filter[facet]);

  function choose(value: ArticleFilter[Facet]): void {
    onChange({ ...filter, [facet]: value });
    setOpen(false);
  }

  return (
    <>
      <Button
        grow
        compact
        kind={chosen ? 'primary' : 'tinted'}
        icon={ChevronDown}
        label={chosen?.label ?? name}
        spoken={format.list([name, chosen?.label ?? t('library.all')])}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Choices
            label={name}
            options={[{ value: undefined, label: t('library.all') }, ...options]}
            value={filter[facet]}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
