import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { useClimateFormat, type Metric } from '../../cabinets/climateFormat';
import {
  METRIC_FIELD_NAMES,
  TARGET_LIMITS,
  type SettingsValues,
} from '../../cabinets/settingsSchema';
import { FieldError } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MetricInput } from './MetricInput';

interface Props {
  control: Control<SettingsValues>;
  metric: Metric;
  disabled: boolean;
}

export function TargetStepper({ control, metric, disabled }: Props): ReactElement {
  const { t } = useTranslation('cabinets');
  const { stepValue } = useClimateFormat()[metric];
  const fieldNames = METRIC_FIELD_NAMES[metric];
  const { field, fieldState } = useController({ control, name: fieldNames.target });
  const [alertMin, alertMax] = useWatch({
    control,
    name: [fieldNames.alertMin, fieldNames.alertMax],
  });
  const { min, max } = TARGET_LIMITS[metric];
  const label = t(`settings.fields.${fieldNames.target}`);
  const errorMessage = fieldState.error?.message;
  const isOutsideAlertRange = field.value < alertMin || field.value > alertMax;
  const warning =
    errorMessage === undefined && isOutsideAlertRange ? t('settings.targetOutsideAlerts') : null;
  useAnnouncement(warning);

  function stepTarget(direction: 1 | -1): void {
    void Haptics.selectionAsync();
    const nextValue = Number.isNaN(field.value) ? min : stepValue(field.value, direction);
    field.onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <Column $gap="xs">
      <Row $gap="xs" $wrap>
        <LabelContainer>
          <Text aria-hidden>{t(`metrics.${metric}`)}</Text>
        </LabelContainer>
        <Controls $gap="xs">
          <IconButton
            icon="minus"
            label={t('settings.decrease', { label })}
            isFilled
            disabled={disabled || field.value <= min}
            onPress={() => stepTarget(-1)}
          />
          <MetricInput
            control={control}
            name={fieldNames.target}
            metric={metric}
            label={label}
            color={disabled ? 'textSecondary' : metric}
            fontSize={21}
            editable={!disabled}
          />
          <IconButton
            icon="plus"
            label={t('settings.increase', { label })}
            isFilled
            disabled={disabled || field.value >= max}
            onPress={() => stepTarget(1)}
          />
        </Controls>
      </Row>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {warning !== null && (
        <Row aria-live="polite" $gap="xs">
          <Icon name="alert-outline" color="primary" size={16} />
          <Text variant="caption" color="primary">
            {warning}
          </Text>
        </Row>
      )}
    </Column>
  );
}

/** The same for both metrics, so that their rows wrap at the same screen width. */
const LabelContainer = styled.View`
  min-width: 100px;
`;

const Controls = styled(Row)`
  flex-grow: 1;
  justify-content: flex-end;
`;
