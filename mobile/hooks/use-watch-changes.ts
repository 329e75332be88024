import type { NewWatch, Watch } from '@machiakari/core/api/watches';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { discardWatch, storeWatch } from '@/services/watches';
import { useAlertSettings } from './use-alert-settings';
import { useNotificationPermission } from './use-notification-permission';
import { useCountsRefresh } from './use-watches';

export function useWatchChanges() {
  const { http } = useSession();
  const refreshCounts = useCountsRefresh();
  const shared = useAlertSettings();
  const { permission, request } = useNotificationPermission();

  function refresh() {
    shared.refresh();
    return refreshCounts();
  }

  const saving = useMutation({
    async mutationFn({ id, watch }: { id: string | undefined; watch: NewWatch }) {
      // Quiet hours have a zone already, which saving a watch on a journey must not move.
      if (watch.emailMode === 'digest' && !shared.settings?.quietHours) await shared.change.mutateAsync({});
      return storeWatch(http, watch, id);
    },
    onSuccess({ notifyMode }: Watch) {
      if (notifyMode !== 'off' && permission === 'undetermined') request();
      // Waited for, so that the screen behind the editor shows the change as soon as the editor closes.
      return refresh();
    },
  });
  const deleting = useMutation({
    mutationFn: (id: string) => discardWatch(http, id),
    onSuccess: () => void refresh(),
  });
  return { saving, deleting };
}
