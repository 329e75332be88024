import type { Localised } from '../language';

export const TIME_TERMS = {
  morning: { ja: '朝', en: 'Morning' },
  daytime: { ja: '昼', en: 'Daytime' },
  evening: { ja: '夕方', en: 'Evening' },
  night: { ja: '夜', en: 'Night' },
} as const satisfies Record<string, Localised>;

/** Morning is 5:00 to 9:59, daytime runs to 15:59, evening to 19:59, and night is the rest. */
export function timeOfDay(hour: number): keyof typeof TIME_TERMS {
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 10) return 'morning';
  return hour < 16 ? 'daytime' : 'evening';
}
