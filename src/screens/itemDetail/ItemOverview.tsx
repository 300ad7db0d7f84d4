import Big from 'big.js';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { useCabinets } from '../../cabinets/cabinetQueries';
import { FactRow } from '../../components/FactRow';
import { CategoryTile } from '../../components/IconTile';
import { UnsyncedLabel } from '../../components/items/UnsyncedLabel';
import { ValueAndCount } from '../../components/items/ValueAndCount';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateTotalValue } from '../../items/itemTotals';
import { calculateStorageDuration } from '../../items/storageDuration';
import { usePhotoSource } from '../../items/usePhotoSource';
import { formatMoney } from '../../money/formatMoney';
import type { CollectionItem } from '../../sync/collection';
import { useCollection } from '../../sync/CollectionProvider';
import { radii } from '../../theme/dimensions';
import { getToday } from '../../utils/dates';

interface Props {
  item: CollectionItem;
  averageRating: number | null;
}

export const ItemOverview = memo(function ItemOverview({
  item,
  averageRating,
}: Props): ReactElement {
  const { t } = useTranslation(['items', 'tastings']);
  const { colors } = useTheme();
  const formatters = useFormatters();
  const photoSource = usePhotoSource(item, 'full');
  const isUnsynced = useCollection().unsyncedIds.has(item.id);
  const cabinet = useCabinets().data?.find(({ id }) => id === item.cabinetId);
  const { unit, count } = calculateStorageDuration(item.storedAt, getToday());

  return (
    <>
      {photoSource && (
        <Image
          accessible
          accessibilityLabel={t('photo.label')}
          source={photoSource}
          style={{
            aspectRatio: 4 / 3,
            borderRadius: radii.card,
            backgroundColor: colors.surfaceMuted,
          }}
        />
      )}
      <Card $gap="lg">
        <Row $gap="md">
          <CategoryTile category={item.category} size={56} />
          <Column $fill>
            <Text role="heading" variant="title" selectable>
              {item.name}
            </Text>
            {item.brand !== '' && (
              <Text variant="secondary" color="textSecondary">
                {item.brand}
              </Text>
            )}
            {isUnsynced && <UnsyncedLabel />}
          </Column>
        </Row>
        <ValueAndCount
          value={{ label: t('fields.totalValue'), amounts: [calculateTotalValue(item)] }}
          count={{ label: t('fields.quantity'), number: item.quantity, testID: 'item-quantity' }}
        />
      </Card>
      <Card $gap="md">
        <FactRow
          label={t('fields.unitPrice')}
          value={formatMoney({ amount: Big(item.unitPrice), currency: item.currency }, formatters)}
        />
        <FactRow label={t('fields.cabinetId')} value={cabinet?.name ?? t('noCabinet')} />
        <FactRow label={t('fields.storedAt')} value={formatters.formatDate(item.storedAt)} />
        <FactRow
          label={t('storedFor')}
          value={count === 0 ? t('duration.today') : t(`duration.${unit}`, { count })}
        />
        {averageRating !== null && (
          <FactRow
            label={t('tastings:averageRating')}
            value={t('tastings:ratingValue', { rating: formatters.formatNumber(averageRating, 1) })}
          />
        )}
      </Card>
      {item.notes !== null && (
        <Card $gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('fields.notes')}
          </Text>
          <Text selectable>{item.notes}</Text>
        </Card>
      )}
    </>
  );
});
