import Big from 'big.js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { calculateTotalValue } from '../../items/itemTotals';
import type { ItemPhoto } from '../../items/usePhotoSource';
import { formatMoney } from '../../money/formatMoney';
import type { CollectionItem } from '../../sync/collection';
import { joinDetails } from '../../utils/details';
import { Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ItemThumbnail } from './ItemThumbnail';
import { UnsyncedLabel } from './UnsyncedLabel';

/** The row's width without its amounts, and the width of one character of `priceText`. */
const MIN_WIDTH_WITHOUT_AMOUNTS = 255;
const PRICE_CHARACTER_WIDTH = 8;

interface Props {
  item: ItemPhoto &
    Pick<
      CollectionItem,
      'id' | 'name' | 'brand' | 'category' | 'quantity' | 'unitPrice' | 'currency' | 'storedAt'
    >;
  isUnsynced?: boolean;
  onPress?: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, isUnsynced, onPress }: Props): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const category = t(`common:categories.${item.category}`);
  const priceText = t('quantityAndPrice', {
    quantity: formatters.formatNumber(item.quantity),
    price: formatMoney({ amount: Big(item.unitPrice), currency: item.currency }, formatters),
  });
  const hasRoomForAmounts =
    width / fontScale >= MIN_WIDTH_WITHOUT_AMOUNTS + priceText.length * PRICE_CHARACTER_WIDTH;
  const amounts = (
    <>
      <Text variant="number">{formatMoney(calculateTotalValue(item), formatters)}</Text>
      <Text variant="numberSmall" color="textSecondary">
        {priceText}
      </Text>
    </>
  );

  return (
    <ListRow
      testID="item-row"
      title={item.name}
      onPress={onPress && (() => onPress(item.id))}
      leading={<ItemThumbnail item={item} />}
      trailing={hasRoomForAmounts && <Column $align="flex-end">{amounts}</Column>}
      subtitle={
        <Column>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {joinDetails(item.brand, category)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('storedDate', { date: formatters.formatDate(item.storedAt) })}
          </Text>
          {!hasRoomForAmounts && (
            <Row $wrap $gap="sm" $align="baseline" $justify="space-between">
              {amounts}
            </Row>
          )}
          {isUnsynced && <UnsyncedLabel />}
        </Column>
      }
    />
  );
});
