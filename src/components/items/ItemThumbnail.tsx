import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Category } from '../../api/schema';
import { usePhotoSource, type ItemPhoto } from '../../items/usePhotoSource';
import { radii, sizes } from '../../theme/dimensions';
import { CategoryTile } from '../IconTile';
import { Column } from '../layout';

/** The item's photo. The category's icon shows beneath it until the photo has loaded. */
export function ItemThumbnail({
  item,
}: {
  item: ItemPhoto & { category: Category };
}): ReactElement {
  const source = usePhotoSource(item, 'thumbnail');
  const size = sizes.touchTarget;
  return (
    <Column>
      <CategoryTile category={item.category} />
      {source && (
        <Image
          testID="item-thumbnail"
          source={source}
          recyclingKey={source.uri}
          style={{ position: 'absolute', width: size, height: size, borderRadius: radii.field }}
        />
      )}
    </Column>
  );
}
