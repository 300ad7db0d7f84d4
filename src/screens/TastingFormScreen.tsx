import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '../components/fields/DateField';
import { SelectField } from '../components/fields/SelectField';
import { FormTextField } from '../components/fields/TextField';
import { CategoryTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { Switch } from '../components/Switch';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { sortItems } from '../items/itemSelection';
import { useCurrencySettings } from '../money/useCurrencySettings';
import type { ScreenProps } from '../navigation/types';
import { requestConfirmation } from '../store/feedbackStore';
import type { CollectionTasting } from '../sync/collection';
import { useCollection } from '../sync/CollectionProvider';
import { useEnqueueEdits } from '../sync/useEnqueueEdits';
import { createTastingEdits } from '../tastings/tastingEdits';
import {
  tastingFormSchema,
  type TastingFormInput,
  type TastingFormOutput,
} from '../tastings/tastingSchema';
import { getToday } from '../utils/dates';
import { RatingField } from './tastingForm/RatingField';

export function TastingFormScreen({ route }: ScreenProps<'TastingForm'>): ReactElement {
  const { t } = useTranslation(['tastings', 'items', 'common']);
  const currencySettings = useCurrencySettings();
  const enqueueEdits = useEnqueueEdits();
  // A snapshot, so that an item deleted meanwhile on another phone stays selected.
  const [{ items, tastings }] = useState(useCollection().data ?? { items: [], tastings: [] });
  const initialTasting = tastings.find(({ id }) => id === route.params?.tastingId);
  const itemOptions = useMemo(
    () =>
      sortItems(items, 'name', currencySettings).map(({ id, name, brand }) => ({
        value: id,
        label: name,
        description: brand,
      })),
    [items, currencySettings],
  );

  const form = useForm<TastingFormInput, unknown, TastingFormOutput>({
    resolver: zodResolver(tastingFormSchema),
    defaultValues: {
      itemId: initialTasting?.itemId ?? route.params?.itemId ?? '',
      at: initialTasting?.at ?? getToday(),
      rating: initialTasting?.rating ?? 0,
      notes: initialTasting?.notes ?? '',
      reduceQuantity: false,
    },
  });
  const { control, handleSubmit, formState } = form;
  const closeForm = useDiscardPrompt(formState.isDirty);
  const itemId = useWatch({ control, name: 'itemId' });
  const item = items.find(({ id }) => id === itemId);
  const canReduceQuantity = item !== undefined && item.quantity > 0;

  const saveTasting = handleSubmit(async (values) => {
    const reduceQuantity = values.reduceQuantity && canReduceQuantity;
    const edits = createTastingEdits(initialTasting, { ...values, reduceQuantity });
    if (await enqueueEdits(initialTasting?.itemName ?? item?.name ?? '', edits)) closeForm();
  });

  async function deleteTasting({ id, itemName }: CollectionTasting): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await enqueueEdits(itemName, [{ type: 'deleteTasting', id }]))) closeForm();
  }

  return (
    <Screen
      title={t(initialTasting ? 'editTasting' : 'newTasting')}
      footer={<SaveButton control={control} onPress={saveTasting} />}
    >
      {initialTasting ? (
        <ListRow
          title={initialTasting.itemName}
          subtitle={initialTasting.itemBrand || undefined}
          leading={<CategoryTile category={initialTasting.category} />}
        />
      ) : (
        <Controller
          control={control}
          name="itemId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('items:item')}
              options={itemOptions}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormDateField control={control} name="at" label={t('date')} />
      <Controller
        control={control}
        name="rating"
        render={({ field, fieldState }) => (
          <RatingField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('items:fields.notes')}
        placeholder={t('notesPlaceholder')}
        multiline
      />
      <SettingsGroup>
        {initialTasting ? (
          <SettingsRow
            isDestructive
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={() => deleteTasting(initialTasting)}
          />
        ) : (
          <Controller
            control={control}
            name="reduceQuantity"
            render={({ field }) => (
              <SettingsRow
                label={t('reduceQuantity')}
                description={item && t('stock', { quantity: item.quantity })}
                control={
                  <Switch
                    label={t('reduceQuantity')}
                    value={field.value && canReduceQuantity}
                    disabled={!canReduceQuantity}
                    onChange={field.onChange}
                  />
                }
              />
            )}
          />
        )}
      </SettingsGroup>
    </Screen>
  );
}
