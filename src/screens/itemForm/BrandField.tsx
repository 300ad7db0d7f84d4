import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormTextField } from '../../components/fields/TextField';
import { suggestBrands } from '../../items/brands';
import type { ItemFormControl } from '../../items/itemSchema';
import type { CollectionItem } from '../../sync/collection';

export function BrandField(props: {
  control: ItemFormControl;
  items: CollectionItem[];
}): ReactElement {
  const { control, items } = props;
  const { t } = useTranslation('items');
  const { field } = useController({ control, name: 'brand' });
  const [areSuggestionsVisible, setAreSuggestionsVisible] = useState(false);
  const suggestions = areSuggestionsVisible ? suggestBrands(items, field.value) : [];

  return (
    <>
      <FormTextField
        control={control}
        name="brand"
        label={t('fields.brand')}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setAreSuggestionsVisible(true)}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((brand) => (
            <Chip
              key={brand}
              label={brand}
              onPress={() => {
                field.onChange(brand);
                setAreSuggestionsVisible(false);
              }}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
