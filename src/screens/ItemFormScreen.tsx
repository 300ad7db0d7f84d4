import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCabinets } from '../cabinets/cabinetQueries';
import { CATEGORIES } from '../cabinets/categories';
import { FormDateField } from '../components/fields/DateField';
import { SelectField } from '../components/fields/SelectField';
import { FormTextField } from '../components/fields/TextField';
import { Column, Row } from '../components/layout';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { useGateways } from '../gateways/gateways';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { createItemEdits } from '../items/itemEdits';
import {
  convertItemToFormInput,
  createEmptyFormInput,
  itemFormSchema,
  type ItemFormInput,
  type ItemFormOutput,
} from '../items/itemSchema';
import { useCurrencySettings } from '../money/useCurrencySettings';
import type { ScreenProps } from '../navigation/types';
import { requestConfirmation, showSnackbar } from '../store/feedbackStore';
import type { CollectionItem } from '../sync/collection';
import { useCollection } from '../sync/CollectionProvider';
import { useEnqueueEdits } from '../sync/useEnqueueEdits';
import { BrandField } from './itemForm/BrandField';
import { PhotoField } from './itemForm/PhotoField';
import { PriceFields } from './itemForm/PriceFields';

export function ItemFormScreen({ route, navigation }: ScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { photos } = useGateways();
  const { currency } = useCurrencySettings();
  const { data: cabinets = [] } = useCabinets();
  const items = useCollection().data?.items ?? [];
  const enqueueEdits = useEnqueueEdits();
  const [initialItem] = useState(() => items.find(({ id }) => id === route.params?.itemId));
  const cabinet = cabinets.find(({ id }) => id === route.params?.cabinetId);

  const { control, handleSubmit, formState } = useForm<ItemFormInput, unknown, ItemFormOutput>({
    resolver: zodResolver(itemFormSchema),
    defaultValues: initialItem
      ? convertItemToFormInput(initialItem)
      : createEmptyFormInput(currency, cabinet, items.at(-1)),
  });
  const closeForm = useDiscardPrompt(formState.isDirty);

  const saveItem = handleSubmit(async (values) => {
    if (await enqueueEdits(values.name, createItemEdits(initialItem, values, photos))) closeForm();
  });

  async function deleteItem({ id, name }: CollectionItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await enqueueEdits(name, [{ type: 'deleteItem', id }]))) return;
    showSnackbar(t('delete.done'));
    // Item Detail, which opened this form, has nothing left to show.
    closeForm(() => navigation.pop(2));
  }

  return (
    <Screen
      title={t(initialItem ? 'editItem' : 'newItem')}
      footer={<SaveButton control={control} onPress={saveItem} />}
    >
      <Row $gap="md" $align="flex-start">
        <PhotoField control={control} savedPhoto={initialItem ?? {}} />
        <Column $fill>
          <FormTextField
            control={control}
            name="name"
            label={t('common:name')}
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <BrandField control={control} items={items} />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <SegmentedControl
            label={t('fields.category')}
            options={CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <PriceFields control={control} />
      <FormDateField control={control} name="storedAt" label={t('fields.storedAt')} />
      {cabinets.length > 0 && (
        <Controller
          control={control}
          name="cabinetId"
          render={({ field }) => (
            <SelectField
              label={t('fields.cabinetId')}
              options={[
                { value: null, label: t('noCabinet') },
                ...cabinets.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('notesPlaceholder')}
        multiline
      />
      {initialItem && (
        <SettingsGroup>
          <SettingsRow
            isDestructive
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={() => deleteItem(initialItem)}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
