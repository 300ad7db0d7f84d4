import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { ITEM_SORT_ORDERS } from '../../items/itemSelection';
import { calculateTotals } from '../../items/itemTotals';
import type { ItemListState } from '../../items/useItemList';
import { formatMoney } from '../../money/formatMoney';
import { convertSubtotals } from '../../money/money';
import { useCurrencySettings } from '../../money/useCurrencySettings';
import { spacing } from '../../theme/dimensions';
import { SearchField } from '../fields/SearchField';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { ItemFilterChips } from './ItemFilterChips';

interface Props {
  list: ItemListState;
  /** The cabinets to offer as filters. */
  cabinets?: Cabinet[];
}

export function ItemListControls({ list, cabinets }: Props): ReactElement {
  const { t } = useTranslation('items');
  const formatters = useFormatters();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { pieceCount, subtotals } = calculateTotals(list.items);
  const { amounts } = convertSubtotals(subtotals, useCurrencySettings());

  return (
    <>
      <SearchField
        label={t('search')}
        initialText={list.searchText}
        onSearch={list.setSearchText}
        trailing={
          <IconButton
            icon="sort-variant"
            label={t('sort.title')}
            onPress={() => setIsSortSheetOpen(true)}
          />
        }
      />
      <ItemFilterChips
        cabinets={cabinets}
        filterKey={list.filterKey}
        onChange={list.setFilterKey}
      />
      {pieceCount > 0 && (
        <Summary testID="list-totals" $justify="space-between" $gap="md" $align="flex-start">
          <Text variant="detail" color="textSecondary" style={{ flexShrink: 0 }}>
            {t('pieceCount', { count: pieceCount })}
          </Text>
          <Text variant="numberSmall" color="textSecondary" align="right">
            {amounts.map((amount) => formatMoney(amount, formatters)).join(' + ')}
          </Text>
        </Summary>
      )}
      {isSortSheetOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={ITEM_SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={list.sortOrder}
          onChange={list.setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
}

const Summary = styled(Row)`
  padding: 0px ${spacing.xs}px;
`;
