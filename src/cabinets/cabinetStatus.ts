import type { Cabinet } from '../api/schema';
import type { Metric } from './climateFormat';

export type ConnectionStatus = 'online' | 'cabinetOffline' | 'phoneOffline' | 'unpaired';

export function getConnectionStatus(
  cabinet: Cabinet,
  isServerReachable: boolean,
): ConnectionStatus {
  if (!cabinet.paired) return 'unpaired';
  if (!isServerReachable) return 'phoneOffline';
  return cabinet.online ? 'online' : 'cabinetOffline';
}

/** One metric of a cabinet, in degrees Celsius or percent. */
export interface MetricValues {
  current: number | null;
  target: number;
  alertMin: number;
  alertMax: number;
}

export function getMetricValues(cabinet: Cabinet, metric: Metric): MetricValues {
  return metric === 'temperature'
    ? {
        current: cabinet.lastTempC,
        target: cabinet.targetTempC,
        alertMin: cabinet.tempAlertMin,
        alertMax: cabinet.tempAlertMax,
      }
    : {
        current: cabinet.lastHumidity,
        target: cabinet.targetHumidity,
        alertMin: cabinet.humAlertMin,
        alertMax: cabinet.humAlertMax,
      };
}

/** Returns the side of the alert range that the last reading lies outside, or null. */
export function getBreachDirection(cabinet: Cabinet, metric: Metric): 'high' | 'low' | null {
  const { current, alertMin, alertMax } = getMetricValues(cabinet, metric);
  if (current === null) return null;
  if (current > alertMax) return 'high';
  return current < alertMin ? 'low' : null;
}
