import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { CATEGORIES } from '../../cabinets/categories';
import { FormTextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CategoryTile } from '../../components/IconTile';
import { cardStyles, Column, Touchable } from '../../components/layout';
import { Text } from '../../components/Text';
import type { PairingFormValues } from '../../pairing/pairingSchema';
import { spacing } from '../../theme/dimensions';

interface StepProps {
  control: Control<PairingFormValues>;
  onSubmit: () => void;
}

function StepHeading({ step }: { step: 'category' | 'name' | 'hotspot' | 'wifi' }): ReactElement {
  const { t } = useTranslation('pairing');
  return (
    <Column $gap="xs">
      <Text role="heading" variant="statement">
        {t(`steps.${step}.title`)}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {t(`steps.${step}.message`)}
      </Text>
    </Column>
  );
}

export function CategoryStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <Column $gap="xl">
      <StepHeading step="category" />
      <Column role="radiogroup" $gap="md">
        {CATEGORIES.map((category) => (
          <CategoryOption
            key={category}
            role="radio"
            aria-checked={field.value === category}
            onPress={() => field.onChange(category)}
          >
            <CategoryTile category={category} />
            <Column $fill>
              <Text variant="bodyStrong">{t(`categories.${category}`)}</Text>
            </Column>
            {field.value === category ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="circle-outline" color="textSecondary" />
            )}
          </CategoryOption>
        ))}
      </Column>
    </Column>
  );
}

export function NameStep({ control, onSubmit }: StepProps): ReactElement {
  const { t } = useTranslation(['pairing', 'common']);
  const category = useWatch({ control, name: 'category' });
  return (
    <Column $gap="xl">
      <StepHeading step="name" />
      <FormTextField
        control={control}
        name="name"
        label={t('common:name')}
        placeholder={t(`nameExamples.${category}`)}
        autoFocus
        onSubmitEditing={onSubmit}
      />
    </Column>
  );
}

export function HotspotStep({ control, onSubmit }: StepProps): ReactElement {
  const { t } = useTranslation('pairing');
  return (
    <Column $gap="xl">
      <StepHeading step="hotspot" />
      <FormTextField
        control={control}
        name="setupCode"
        label={t('setupCode')}
        placeholder={t('setupCodePlaceholder')}
        isMonospace
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
    </Column>
  );
}

export function WifiStep({ control, onSubmit }: StepProps): ReactElement {
  const { t } = useTranslation('pairing');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <Column $gap="xl">
      <StepHeading step="wifi" />
      <Column $gap="md">
        <FormTextField
          control={control}
          name="ssid"
          label={t('ssid')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('password')}
          hint={t('passwordHint')}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              color="textSecondary"
              label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      </Column>
    </Column>
  );
}

const CategoryOption = styled(Touchable)`
  ${cardStyles}
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
