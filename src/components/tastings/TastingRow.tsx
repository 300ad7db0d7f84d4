import { memo, type ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { CollectionTasting } from '../../sync/collection';
import { joinDetails } from '../../utils/details';
import { CategoryTile } from '../IconTile';
import { UnsyncedLabel } from '../items/UnsyncedLabel';
import { Column } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { RatingStars } from './RatingStars';

interface Props {
  tasting: Pick<
    CollectionTasting,
    'id' | 'itemName' | 'itemBrand' | 'category' | 'at' | 'rating' | 'notes'
  >;
  /** Titles the row with its date, for a list of one item's tastings. */
  hidesItem?: boolean;
  isUnsynced?: boolean;
  onPress?: (tastingId: string) => void;
}

export const TastingRow = memo(function TastingRow(props: Props): ReactElement {
  const { tasting, hidesItem = false, isUnsynced, onPress } = props;
  const date = useFormatters().formatDate(tasting.at);
  return (
    <ListRow
      testID="tasting-row"
      title={hidesItem ? date : tasting.itemName}
      leading={!hidesItem && <CategoryTile category={tasting.category} />}
      onPress={onPress && (() => onPress(tasting.id))}
      subtitle={
        <Column $gap="xs">
          {!hidesItem && (
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {joinDetails(tasting.itemBrand, date)}
            </Text>
          )}
          <RatingStars rating={tasting.rating} />
          {tasting.notes !== null && (
            <Text variant="detail" numberOfLines={3}>
              {tasting.notes}
            </Text>
          )}
          {isUnsynced && <UnsyncedLabel />}
        </Column>
      }
    />
  );
});
