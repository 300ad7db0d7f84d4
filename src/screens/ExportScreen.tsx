import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useCabinets } from '../cabinets/cabinetQueries';
import { Banner } from '../components/Banner';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { CategoryTile, IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { ListSkeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { EXPORT_FILES, getReadingsFile, type ExportFile } from '../exports/exportFiles';
import { useExport } from '../exports/useExport';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { useQueuedEdits } from '../sync/CollectionProvider';

const BYTES_PER_MEGABYTE = 1_000_000;

const FILE_ICONS = {
  account: 'folder-zip-outline',
  items: 'table-large',
  tastings: 'notebook-outline',
} as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['exports', 'common']);
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const cabinets = useCabinets();
  const unsyncedCount = useQueuedEdits('pending').length;
  const { activePath, byteCount, startExport, cancelExport } = useExport();
  const canExport = isOnline && activePath === undefined;

  function renderRow(file: ExportFile, title: string, hint: string, tile: ReactElement) {
    if (file.path === activePath) {
      const megabytes = formatNumber(byteCount / BYTES_PER_MEGABYTE, 1);
      return (
        <ListRow
          key={file.path}
          title={title}
          subtitle={byteCount > 0 ? t('downloading', { megabytes }) : t('preparing')}
          leading={tile}
          trailing={<ActivityIndicator size={20} />}
          action={<IconButton icon="close" label={t('common:cancel')} onPress={cancelExport} />}
        />
      );
    }
    return (
      <ListRow
        key={file.path}
        title={title}
        subtitle={hint}
        leading={tile}
        trailing={canExport && <Icon name="tray-arrow-up" color="primary" />}
        onPress={canExport ? () => startExport(file) : undefined}
      />
    );
  }

  function renderNamedRow(name: keyof typeof EXPORT_FILES): ReactElement {
    const tile = <IconTile icon={FILE_ICONS[name]} />;
    return renderRow(EXPORT_FILES[name], t(`${name}.title`), t(`${name}.hint`), tile);
  }

  return (
    <Screen title={t('title')}>
      <Text variant="secondary" color="textSecondary">
        {t('introduction')}
      </Text>
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="textSecondary" message={t('offline')} />
      )}
      {unsyncedCount > 0 && (
        <Banner icon="cloud-upload-outline" message={t('unsynced', { count: unsyncedCount })} />
      )}
      {renderNamedRow('account')}
      <SectionHeader isMinor title={t('spreadsheets')} />
      {renderNamedRow('items')}
      {renderNamedRow('tastings')}
      {cabinets.data?.length !== 0 && <SectionHeader isMinor title={t('readings.title')} />}
      <QueryContent query={cabinets} skeleton={<ListSkeleton rowCount={1} />}>
        {(loadedCabinets) =>
          loadedCabinets.map((cabinet) =>
            renderRow(
              getReadingsFile(cabinet),
              cabinet.name,
              t('readings.hint'),
              <CategoryTile category={cabinet.category} />,
            ),
          )
        }
      </QueryContent>
    </Screen>
  );
}
