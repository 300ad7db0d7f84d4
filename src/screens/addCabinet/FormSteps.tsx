import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { CATEGORIES } from '../../cabinets/categories';
import { CabinetIllustration } from '../../components/CabinetIllustration';
import { FormTextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { CategoryTile } from '../../components/IconTile';
import { cardStyles, Column, Touchable } from '../../components/layout';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/dimensions';
import { PasswordField, SetupCodeField, SsidField, type StepProps } from './fields';

type StepName = 'category' | 'name' | 'hotspot' | 'wifi' | 'manualJoin';

export function StepHeading({ step }: { step: StepName }): ReactElement {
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

export function HotspotStep(props: StepProps): ReactElement {
  return (
    <Column $gap="xl">
      <StepHeading step="hotspot" />
      <Column $align="center">
        <CabinetIllustration size={148} />
      </Column>
      <SetupCodeField {...props} />
    </Column>
  );
}

export function WifiStep(props: StepProps): ReactElement {
  return (
    <Column $gap="xl">
      <StepHeading step="wifi" />
      <Column $gap="md">
        <SsidField control={props.control} />
        <PasswordField {...props} />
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
