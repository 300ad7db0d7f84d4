import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet } from '../../api/schema';
import { Button } from '../../components/Button';
import { CabinetIllustration } from '../../components/CabinetIllustration';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { CabinetCard } from './CabinetCard';

export function CabinetSection(props: { cabinets: Cabinet[]; hasItems: boolean }): ReactElement {
  const { cabinets, hasItems } = props;
  const { t } = useTranslation(['home', 'items']);
  const navigation = useNavigation();
  const openAddCabinet = (): void => navigation.navigate('AddCabinet');
  const importButton = (
    <Button
      variant="text"
      label={t('items:importAction')}
      onPress={() => navigation.navigate('Import')}
    />
  );

  if (cabinets.length === 0) {
    return (
      <EmptyState
        illustration={<CabinetIllustration size={hasItems ? 120 : undefined} />}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button label={t('empty.addCabinet')} onPress={openAddCabinet} />
        {!hasItems && (
          <>
            <Button
              variant="text"
              label={t('empty.addItems')}
              onPress={() => navigation.navigate('ItemForm')}
            />
            {importButton}
          </>
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('cabinets')}
        action={
          <IconButton
            icon="plus"
            color="primary"
            label={t('addCabinet')}
            onPress={openAddCabinet}
          />
        }
      />
      {cabinets.map((cabinet) => (
        <CabinetCard key={cabinet.id} cabinet={cabinet} />
      ))}
      {!hasItems && (
        <EmptyState illustration={null} message={t('items:empty')}>
          <Button
            variant="tonal"
            label={t('empty.addFirstItem')}
            onPress={() => navigation.navigate('ItemForm', { cabinetId: cabinets[0]?.id })}
          />
          {importButton}
        </EmptyState>
      )}
    </>
  );
}
