import type { MemberParts } from '@/types/app-parts';

export function browserAlerts(): Pick<MemberParts, 'notifications' | 'push'> {
  return { notifications: {} };
}
