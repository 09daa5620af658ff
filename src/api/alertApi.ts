import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type Alert = Schemas['AlertRead'];
export type AlertPage = Schemas['AlertPage'];
export type Push = Schemas['PushEvent'];
export type PushDevice = Schemas['DeviceUpdate'];

export function listAlerts(
  api: ApiClient,
  storeId: string,
  cursor: string | null
): Promise<AlertPage> {
  return api.get(`/stores/${storeId}/alerts`, { cursor });
}

export function markAlertRead(api: ApiClient, storeId: string, alertId: string): Promise<unknown> {
  return api.put(`/stores/${storeId}/alerts/${alertId}/read-state`);
}

export function markAllAlertsRead(api: ApiClient, storeId: string): Promise<unknown> {
  return api.put(`/stores/${storeId}/alerts/read-state`);
}

export function registerDevice(api: ApiClient, device: PushDevice): Promise<void> {
  return api.put('/me/device', device);
}
