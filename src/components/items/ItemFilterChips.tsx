import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet } from '../../api/schema';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface Props {
  cabinets?: Cabinet[];
  filterKey: string;
  onChange: (filterKey: string) => void;
}

export const ItemFilterChips = memo(function ItemFilterChips(props: Props): ReactElement {
  const { cabinets = [], filterKey, onChange } = props;
  const { t } = useTranslation('items');
  const filterOptions = [
    { key: 'all', label: t('filters.all') },
    ...cabinets.map(({ id, name }) => ({ key: id, label: name })),
    ...(cabinets.length > 0 ? [{ key: 'noCabinet', label: t('noCabinet') }] : []),
    { key: 'finished', label: t('filters.finished') },
  ];

  return (
    <ChipRow>
      {filterOptions.map(({ key, label }) => (
        <Chip
          key={key}
          label={label}
          isSelected={key === filterKey}
          onPress={() => onChange(key)}
        />
      ))}
    </ChipRow>
  );
});
