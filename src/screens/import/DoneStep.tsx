import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../api/schema';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';

export function DoneStep(props: { result: ImportResult; onPickFile: () => void }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { addedCount, existingCount, errorCount } = props.result;

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button
            label={t('done.openCollection')}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Collection' }))
            }
          />
          <Button variant="text" label={t('done.importAnother')} onPress={props.onPickFile} />
        </>
      }
    >
      <EmptyState
        illustration={<IconTile icon="check" color="success" size={56} />}
        title={t('done.title', { count: addedCount })}
        message={t('done.message')}
      />
      {existingCount > 0 && (
        <Banner icon="content-duplicate" message={t('existing', { count: existingCount })} />
      )}
      {errorCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          message={t('done.skipped', { count: errorCount })}
        />
      )}
    </Screen>
  );
}
