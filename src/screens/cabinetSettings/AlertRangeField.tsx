import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useClimateFormat, type Metric } from '../../cabinets/climateFormat';
import { METRIC_FIELD_NAMES, type SettingsValues } from '../../cabinets/settingsSchema';
import { FieldError } from '../../components/fields/Field';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/dimensions';
import { MetricInput } from './MetricInput';

const MARKER_SIZE = 16;
/** The part of the track that is shown even when all values lie within it. */
const TRACK_EXTENTS = { temperature: [8, 28], humidity: [45, 90] };
/** The decimal pad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  control: Control<SettingsValues>;
  metric: Metric;
  current: number | null;
  isLive: boolean;
}

/** The alert limits of one metric, above a track that places the last reading between them. */
export function AlertRangeField({ control, metric, current, isLive }: Props): ReactElement {
  const { t } = useTranslation('cabinets');
  const { colors } = useTheme();
  const { formatWithUnit } = useClimateFormat()[metric];
  const { alertMin: minName, alertMax: maxName } = METRIC_FIELD_NAMES[metric];
  const [alertMin, alertMax] = useWatch({ control, name: [minName, maxName] });
  const { errors } = useFormState({ control });
  const errorMessage = (errors[maxName] ?? errors[minName])?.message;

  const trackValues = [...TRACK_EXTENTS[metric], alertMin, alertMax, current ?? NaN].filter(
    Number.isFinite,
  );
  const [trackMin, trackMax] = [Math.min(...trackValues), Math.max(...trackValues)];
  const getPercentage = (value: number): number =>
    (100 * (value - trackMin)) / (trackMax - trackMin);

  return (
    <Column $gap="sm">
      <Row $gap="sm" $wrap>
        {[minName, maxName].map((name) => (
          <LimitRow key={name} $gap="sm" $justify="space-between">
            <Text aria-hidden variant="detail" color="textSecondary">
              {t(name === minName ? 'settings.alertBelow' : 'settings.alertAbove')}
            </Text>
            <InputPill>
              <MetricInput
                control={control}
                name={name}
                metric={metric}
                label={t(`settings.fields.${name}`)}
                color="text"
                fontSize={16}
                keyboardType={metric === 'temperature' ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
              />
            </InputPill>
          </LimitRow>
        ))}
      </Row>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <Track aria-hidden>
        {alertMin < alertMax && (
          <Band
            style={{
              left: `${getPercentage(alertMin)}%`,
              right: `${100 - getPercentage(alertMax)}%`,
              backgroundColor: colors[metric],
            }}
          />
        )}
        {current !== null && <Marker style={{ left: `${getPercentage(current)}%` }} />}
      </Track>
      <Text variant="caption" color="textSecondary">
        {t(isLive ? 'settings.currentValue' : 'settings.lastValue', {
          value: formatWithUnit(current),
        })}
      </Text>
    </Column>
  );
}

const LimitRow = styled(Row)`
  flex-grow: 1;
`;

const InputPill = styled.View`
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Track = styled.View`
  justify-content: center;
  height: 6px;
  margin-top: ${spacing.xs}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Band = styled.View`
  position: absolute;
  height: 100%;
  border-radius: ${radii.round}px;
`;

const Marker = styled.View`
  position: absolute;
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
  margin-left: ${-MARKER_SIZE / 2}px;
  border: 3px solid ${({ theme }) => theme.colors.surface};
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.text};
`;
