import type { Incident } from '../api/incidents';
import { categoryOf } from '../categories';
import { incidentTitle } from '../incident-in-words';
import type { Language } from '../language';

const NAMED_CATEGORIES = 3;

export const ALERT_WORDS = {
  ja: {
    area: (watch: string) => `「${watch}」周辺`,
    bundle: (count: number, watch: string) => `「${watch}」周辺で新着${count}件`,
    afterQuietHours: (count: number) => `おやすみ時間中の新着${count}件`,
    afterAbsence: (count: number) => `しばらくの間に届いた新着${count}件`,
    over: { resolved: '【解決】', lifted: '【解除】' },
    list: (names: string[], more: boolean) => names.join('、') + (more ? ' ほか' : ''),
  },
  en: {
    area: (watch: string) => `${watch} area`,
    bundle: (count: number, watch: string) => `${count} new in ${watch} area`,
    afterQuietHours: (count: number) => `${count} new during quiet hours`,
    afterAbsence: (count: number) => `${count} new while you were away`,
    over: { resolved: '[Resolved] ', lifted: '[Lifted] ' },
    list: (names: string[], more: boolean) => names.join(', ') + (more ? ' and more' : ''),
  },
};

/** An incident may be over by the time that its alert is delivered, and must not read as a present danger. */
export function headlineOf(
  incident: Pick<Incident, 'title' | 'category' | 'attributes' | 'status'>,
  language: Language,
): string {
  const { status } = incident;
  const mark = status === 'resolved' || status === 'lifted' ? ALERT_WORDS[language].over[status] : '';
  return mark + incidentTitle(incident, language);
}

/** The commonest few of these categories, by name. */
export function leadingCategories(codes: string[], language: Language): string {
  const counts = new Map<string, number>();
  for (const code of codes) {
    const name = categoryOf(code)[language];
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  const names = [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name);
  return ALERT_WORDS[language].list(names.slice(0, NAMED_CATEGORIES), names.length > NAMED_CATEGORIES);
}
