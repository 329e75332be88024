import type { NotificationAccess } from '@/types/push';

export const deviceNotifications: NotificationAccess = {};
