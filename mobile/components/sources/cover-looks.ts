import type { Cover } from '@machiakari/core/api/sources';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Text';

export const COVER_LOOKS: Record<Cover, { icon: IconName; tone: Tone }> = {
  current: { icon: 'check-circle', tone: 'good' },
  partial: { icon: 'incomplete-circle', tone: 'brandText' },
  past: { icon: 'history', tone: 'secondaryText' },
  none: { icon: 'visibility-off', tone: 'secondaryText' },
};

export const BEST_FIRST = Object.keys(COVER_LOOKS) as Cover[];

export const isCovered = (cover: Cover) => cover === 'current' || cover === 'partial';
