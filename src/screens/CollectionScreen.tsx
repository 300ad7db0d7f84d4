import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemList } from '../components/items/ItemList';
import { ScreenFrame } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SyncBanners } from '../components/SyncBanners';
import { useCollection } from '../sync/SyncProvider';
import { TastingList } from './collection/TastingList';

const SEGMENTS = ['items', 'tastings'] as const;

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation(['common', 'items']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('items');
  const { refetch } = useCollection();

  const header = (
    <>
      <SegmentedControl
        label={t('tabs.collection')}
        options={SEGMENTS.map((value) => ({ value, label: t(`items:segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <SyncBanners />
    </>
  );

  return (
    <ScreenFrame isTab title={t('tabs.collection')}>
      {segment === 'items' ? (
        <ItemList header={header} onRefresh={refetch} />
      ) : (
        <TastingList header={header} />
      )}
    </ScreenFrame>
  );
}
