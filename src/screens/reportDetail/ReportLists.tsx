import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/schema';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemRow } from '../../components/items/ItemRow';
import { Card, Row } from '../../components/layout';
import { SectionHeader } from '../../components/SectionHeader';
import { TastingRow } from '../../components/tastings/TastingRow';
import { Text } from '../../components/Text';
import { useCollection } from '../../sync/CollectionProvider';

const COLLAPSED_ADDITION_COUNT = 5;

export function ReportAdditions({ report }: { report: Report }): ReactElement {
  const { additions, itemsAdded } = report;
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAdditions = isExpanded ? additions : additions.slice(0, COLLAPSED_ADDITION_COUNT);
  const hiddenCount = additions.length - visibleAdditions.length;
  const openItem = (itemId: string): void => navigation.navigate('ItemDetail', { itemId });

  return (
    <>
      <SectionHeader title={t('additions.title')} />
      {additions.length === 0 && <EmptyRow icon="archive-outline" message={t('additions.empty')} />}
      {visibleAdditions.map((item) => (
        <ItemRow key={item.id} item={item} onPress={item.deleted ? undefined : openItem} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('additions.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && itemsAdded > additions.length && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('additions.truncated', { shownCount: additions.length, totalCount: itemsAdded })}
        </Text>
      )}
    </>
  );
}

export function ReportBestTastings({ report }: { report: Report }): ReactElement {
  const { bestTastings } = report;
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  // A tasting from another phone can be in the report before it is in this phone's collection.
  const knownIds = new Set(useCollection().data?.tastings.map(({ id }) => id));
  const openTasting = (tastingId: string): void =>
    navigation.navigate('TastingForm', { tastingId });
  return (
    <>
      <SectionHeader title={t('bestTastings.title')} />
      {bestTastings.length === 0 && (
        <EmptyRow icon="star-outline" message={t('bestTastings.empty')} />
      )}
      {bestTastings.map((tasting) => (
        <TastingRow
          key={tasting.id}
          tasting={tasting}
          onPress={knownIds.has(tasting.id) ? openTasting : undefined}
        />
      ))}
    </>
  );
}

function EmptyRow({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card>
      <Row $gap="md">
        <IconTile icon={icon} color="textSecondary" />
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Row>
    </Card>
  );
}
