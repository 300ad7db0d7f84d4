import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '../components/ActionDialog';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { ItemList } from '../components/items/ItemList';
import { ScreenFrame } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SyncBanners } from '../components/SyncBanners';
import { useCollection } from '../sync/CollectionProvider';
import { TastingList } from './collection/TastingList';

const SEGMENTS = ['items', 'tastings'] as const;

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation(['common', 'items']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('items');
  const { refetch } = useCollection();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const importAction = {
    label: t('items:importAction'),
    onPress: () => navigation.navigate('Import'),
  };
  const exportAction = {
    label: t('items:exportAction'),
    onPress: () => navigation.navigate('Export'),
  };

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
    <ScreenFrame
      isTab
      title={t('tabs.collection')}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('items:menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      {segment === 'items' ? (
        <ItemList
          header={header}
          emptyAction={<Button variant="text" {...importAction} />}
          onRefresh={refetch}
        />
      ) : (
        <TastingList header={header} />
      )}
      {isMenuOpen && (
        <ActionDialog
          title={t('items:menu')}
          actions={[
            { icon: 'tray-arrow-down', ...importAction },
            { icon: 'tray-arrow-up', ...exportAction },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
