import type { Incident } from '@machiakari/core/api/incidents';
import { router } from 'expo-router';
import { commonWords } from '@/constants/i18n/common';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { readClippedIds } from '@/storage/clips';
import { useChangeClip, useStoredClips } from './use-stored-clips';
import { useWords } from './use-words';

/** Whether the incident is clipped, and the way to change that. It needs no network. */
export function useClip(incident: Incident): { clipped: boolean; toggle: () => void } {
  const parts = useParts();
  const { member } = useSession();
  const { phoneOnly } = useWords(commonWords);
  const showToast = useShowToast();
  const change = useChangeClip().mutate;
  const clipped = useStoredClips('ids', readClippedIds).data?.includes(incident.id) ?? false;

  function toggle() {
    if (!parts.member) return showToast({ text: phoneOnly.body });
    if (!member) return router.push('/sign-in');
    const clip = {
      userId: member.id,
      incidentId: incident.id,
      createdAt: new Date().toISOString(),
      incident,
    };
    change({ clip, clipped: !clipped });
  }

  return { clipped, toggle };
}
