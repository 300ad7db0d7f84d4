import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePolledCabinets } from '../cabinets/cabinetQueries';
import { CabinetFallbackScreen } from '../components/cabinets/CabinetFallbackScreen';
import { IconButton } from '../components/IconButton';
import { ItemList } from '../components/items/ItemList';
import { ScreenFrame } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useRefetchActiveQueries } from '../hooks/useRefetchActiveQueries';
import type { ScreenProps } from '../navigation/types';
import { CabinetOverview } from './cabinetDetail/CabinetOverview';
import { CareCard } from './cabinetDetail/CareCard';
import { ClimateTab } from './cabinetDetail/ClimateTab';

const TABS = ['climate', 'contents'] as const;

export function CabinetDetailScreen(props: ScreenProps<'CabinetDetail'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation('cabinets');
  const [tab, setTab] = useState<(typeof TABS)[number]>('climate');
  const refetchActiveQueries = useRefetchActiveQueries();
  const cabinet = usePolledCabinets().data?.find(({ id }) => id === route.params.cabinetId);
  if (!cabinet) return <CabinetFallbackScreen title={t('title')} />;

  return (
    <ScreenFrame
      title={cabinet.name}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('settings.title')}
          onPress={() => navigation.navigate('CabinetSettings', { cabinetId: cabinet.id })}
        />
      }
    >
      <ItemList
        cabinetId={cabinet.id}
        isCollapsed={tab === 'climate'}
        onRefresh={refetchActiveQueries}
        header={
          <>
            <CabinetOverview cabinet={cabinet} />
            <SegmentedControl
              label={cabinet.name}
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'climate' && (
              <>
                <ClimateTab cabinet={cabinet} />
                <CareCard cabinet={cabinet} />
              </>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
