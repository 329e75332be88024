import { DEFAULT_TIME_ZONE, type AlertSettingsChange } from '@machiakari/core/api/notifications';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useSession } from '@/context/SessionContext';
import { fetchAlertSettings, storeAlertSettings } from '@/services/alerts';
import { useMemberKey } from './use-member-key';

/** What all of the member's watches share. Every change is saved together with this device's time zone. */
export function useAlertSettings() {
  const { http } = useSession();
  const queries = useQueryClient();
  const queryKey = useMemberKey('alert-settings');
  const deviceZone = useCalendars()[0]?.timeZone ?? DEFAULT_TIME_ZONE;
  const { data: settings, refetch } = useQuery({ queryKey, queryFn: () => fetchAlertSettings(http) });
  const change = useMutation({
    mutationFn: (changed: AlertSettingsChange) =>
      storeAlertSettings(http, { ...changed, timeZone: deviceZone }),
    onSuccess: (stored) => queries.setQueryData(queryKey, stored),
  });
  return { settings, deviceZone, change, refresh: () => void refetch() };
}
