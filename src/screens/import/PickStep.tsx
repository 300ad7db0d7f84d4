import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryableError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ImportFlow } from '../../imports/useImportFlow';

const SOURCES = [
  ['spreadsheet', 'table-large'],
  ['cellarTracker', 'bottle-wine-outline'],
  ['vivino', 'fruit-grapes-outline'],
  ['homebox', 'package-variant-closed'],
  ['vitrine', 'backup-restore'],
] as const;

export function PickStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const isOnline = useIsOnline();
  const { file, fileErrorMessage, previewError } = flow;

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={file ? t('pickAnother') : t('pick')}
          disabled={!isOnline}
          onPress={flow.pickFile}
        />
      }
    >
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="textSecondary" message={t('offline')} />
      )}
      {file && fileErrorMessage ? (
        <EmptyState
          illustration={<IconTile icon="file-alert-outline" color="danger" size={56} />}
          title={file.name}
          message={fileErrorMessage}
        >
          {isRetryableError(previewError) && (
            <Button
              variant="tonal"
              label={t('common:retry')}
              onPress={() => flow.changeChoices({})}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<IconTile icon="file-table-outline" size={56} />}
          title={t('heading')}
          message={t('introduction')}
        />
      )}
      <SectionHeader isMinor title={t('worksWith')} />
      <SettingsGroup>
        {SOURCES.map(([source, icon]) => (
          <SettingsRow
            key={source}
            icon={icon}
            label={t(`sources.${source}`)}
            description={t(`sourceHints.${source}`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
