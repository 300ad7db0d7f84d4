import { z } from 'zod';

import type { Cabinet, CabinetUpdate } from '../api/schema';
import { i18n } from '../i18n';
import { nameSchema } from '../utils/textSchemas';
import type { Metric, MetricFormat } from './climateFormat';

export interface Limits {
  min: number;
  max: number;
}

export const TARGET_LIMITS: Record<Metric, Limits> = {
  temperature: { min: 10, max: 25 },
  humidity: { min: 50, max: 80 },
};

const ALERT_LIMITS: Record<Metric, Limits> = {
  temperature: { min: -30, max: 60 },
  humidity: { min: 0, max: 100 },
};

export const METRIC_FIELD_NAMES = {
  temperature: { target: 'targetTempC', alertMin: 'tempAlertMin', alertMax: 'tempAlertMax' },
  humidity: { target: 'targetHumidity', alertMin: 'humAlertMin', alertMax: 'humAlertMax' },
} as const;

const SERVER_FIELD_NAMES = [
  'name',
  'tempAlertMin',
  'tempAlertMax',
  'humAlertMin',
  'humAlertMax',
] as const;

export type NumberFieldName = (typeof METRIC_FIELD_NAMES)[Metric][
  'target' | 'alertMin' | 'alertMax'];

/** Numbers are in degrees Celsius and percent. NaN represents text that is not a number. */
export type SettingsValues = Pick<Cabinet, 'name' | NumberFieldName>;

export function getSettingsValues(cabinet: Cabinet): SettingsValues {
  return {
    name: cabinet.name,
    targetTempC: cabinet.targetTempC,
    targetHumidity: cabinet.targetHumidity,
    tempAlertMin: cabinet.tempAlertMin,
    tempAlertMax: cabinet.tempAlertMax,
    humAlertMin: cabinet.humAlertMin,
    humAlertMax: cabinet.humAlertMax,
  };
}

function createNumberSchema({ min, max }: Limits, format: MetricFormat): z.ZodNumber {
  const error = (): string =>
    i18n.t('errors:outOfRange', {
      min: format.formatInput(min),
      max: `${format.formatInput(max)}\u00a0${format.unitSymbol}`,
    });
  return z
    .number({ error: () => i18n.t('errors:notANumber') })
    .min(min, { error })
    .max(max, { error });
}

/** `climateFormat` formats the limits in error messages. */
export function createSettingsSchema(
  climateFormat: Record<Metric, MetricFormat>,
): z.ZodType<SettingsValues, SettingsValues> {
  const { temperature, humidity } = climateFormat;
  const tempAlertSchema = createNumberSchema(ALERT_LIMITS.temperature, temperature);
  const humAlertSchema = createNumberSchema(ALERT_LIMITS.humidity, humidity);
  const error = (): string => i18n.t('cabinets:settings.alertOrder');
  return z
    .object({
      name: nameSchema,
      targetTempC: createNumberSchema(TARGET_LIMITS.temperature, temperature),
      targetHumidity: createNumberSchema(TARGET_LIMITS.humidity, humidity),
      tempAlertMin: tempAlertSchema,
      tempAlertMax: tempAlertSchema,
      humAlertMin: humAlertSchema,
      humAlertMax: humAlertSchema,
    })
    .refine((values) => values.tempAlertMin < values.tempAlertMax, {
      path: ['tempAlertMin'],
      error,
    })
    .refine((values) => values.humAlertMin < values.humAlertMax, { path: ['humAlertMin'], error });
}

/** Returns the changed fields that the server stores without a command to the cabinet. */
export function getCabinetUpdate(saved: SettingsValues, edited: SettingsValues): CabinetUpdate {
  const changedNames = SERVER_FIELD_NAMES.filter((name) => edited[name] !== saved[name]);
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}
