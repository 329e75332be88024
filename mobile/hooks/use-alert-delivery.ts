import type { AlertTarget } from '@machiakari/core/api/notifications';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { sendDevice } from '@/services/alerts';
import { useCatchUp } from './use-catch-up';
import { useInboxHead, useReadMarking } from './use-inbox';
import { useNotificationPermission } from './use-notification-permission';
import { useCountsRefresh } from './use-watches';

function usePushChannel(): void {
  const { push } = useMemberParts();
  const { reportError } = useParts();
  const { http, member } = useSession();
  const memberId = member?.id;
  const refreshCounts = useCountsRefresh();
  const [unsentDevice, setUnsentDevice] = useState<string>();

  useEffect(() => push?.onReceive(() => void refreshCounts()), [push, refreshCounts]);

  useEffect(() => {
    if (!push || !memberId) return;
    const membership = new AbortController();
    push.register({ memberId, http, signal: membership.signal }).then(setUnsentDevice, reportError);
    return () => membership.abort();
  }, [push, memberId, http, reportError]);

  useCatchUp(memberId && unsentDevice, async () => {
    if (unsentDevice) await sendDevice(http, unsentDevice);
    setUnsentDevice(undefined);
  });
}

/** A member's badge waits until the counts are known: on Android, setting zero also removes every alert. */
function useAppBadge(): void {
  const { push, notifications } = useMemberParts();
  const { reportError } = useParts();
  const { permission } = useNotificationPermission();
  const head = useInboxHead();
  const guest = !useSession().member;
  const count = guest ? 0 : head?.badge;

  // iOS ignores a badge that is set before it is permitted, so a change of permission sets it again.
  useEffect(() => {
    if (count !== undefined && permission) (push ?? notifications).badge(count).catch(reportError);
  }, [count, permission, push, notifications, reportError]);

  useEffect(() => {
    if (guest) notifications.clearAlerts().catch(reportError);
  }, [guest, notifications, reportError]);
}

function openTarget({ incidentId, watchId }: AlertTarget): void {
  if (incidentId) router.push(`/incident/${incidentId}`);
  else if (watchId) router.push(`/watch/${watchId}`);
  else if (router.canDismiss()) router.dismissTo('/inbox');
  else router.navigate('/inbox');
}

function useAlertTaps(): void {
  const { notifications } = useMemberParts();
  const signedIn = !!useSession().member;
  const { mutate: markRead } = useReadMarking();

  useEffect(
    () =>
      notifications.onTap((target) => {
        if (target.incidentId && signedIn) markRead({ incidentId: target.incidentId });
        openTarget(target);
      }),
    [notifications, signedIn, markRead],
  );
}

/** Connects the member's watches to the device: the push channel, the badge on the icon, and taps on alerts. */
export function useAlertDelivery(): void {
  usePushChannel();
  useAppBadge();
  useAlertTaps();
}
