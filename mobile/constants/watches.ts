import type { CategoryCode } from '@machiakari/core/categories';

export const MODE_ICONS = {
  push: 'notifications-active',
  badge: 'mark-chat-unread',
  off: 'notifications-off',
} as const;

export const STARTING_POINTS = [
  {
    name: 'child',
    icon: 'escalator-warning',
    radiusKm: 2,
    categories: [
      'child_approach',
      'child_harm',
      'suspicious_person',
      'groping',
      'covert_filming',
      'assault',
      'weapons',
      'traffic',
      'animal_sighting',
      'weather_disaster',
    ],
  },
  {
    name: 'alone',
    icon: 'apartment',
    radiusKm: 1,
    categories: [
      'suspicious_person',
      'groping',
      'peeping',
      'covert_filming',
      'assault',
      'weapons',
      'robbery',
      'snatch_theft',
      'theft',
      'trespass',
      'fire',
      'weather_disaster',
    ],
  },
  {
    name: 'relative',
    icon: 'elderly',
    radiusKm: 3,
    categories: [
      'fraud',
      'robbery',
      'weapons',
      'trespass',
      'fire',
      'weather_disaster',
      'animal_sighting',
      'missing_person',
    ],
  },
] as const satisfies { name: string; icon: string; radiusKm: number; categories: CategoryCode[] }[];

export type StartingPoint = (typeof STARTING_POINTS)[number];
