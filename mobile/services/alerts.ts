import type {
  AlertSettings,
  AlertSettingsChange,
  ConfirmedAddress,
  InboxPage,
  InboxQuery,
  ReadRequest,
} from '@machiakari/core/api/notifications';
import type { Http } from './http';

export async function fetchInbox(
  http: Http,
  params: Partial<InboxQuery>,
  signal: AbortSignal,
): Promise<InboxPage> {
  return (await http.get<InboxPage>('/notifications', { params, signal })).data;
}

export async function sendRead(http: Http, request: ReadRequest): Promise<void> {
  await http.post('/notifications/read', request);
}

export async function sendDevice(http: Http, deviceId: string): Promise<void> {
  await http.post('/devices', { deviceId });
}

export async function fetchAlertSettings(http: Http): Promise<AlertSettings> {
  return (await http.get<AlertSettings>('/alert-settings')).data;
}

export async function storeAlertSettings(http: Http, change: AlertSettingsChange): Promise<AlertSettings> {
  return (await http.patch<AlertSettings>('/alert-settings', change)).data;
}

export async function confirmAddress(http: Http, email: string, code: string): Promise<ConfirmedAddress> {
  return (await http.post<ConfirmedAddress>('/alert-address/verify', { email, code })).data;
}
