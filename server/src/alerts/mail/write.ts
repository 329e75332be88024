import type { Incident } from '@machiakari/core/api/incidents';
import { dayAndTime, fullDay } from '@machiakari/core/dates-in-words';
import { incidentPlace } from '@machiakari/core/incident-in-words';
import type { Language } from '@machiakari/core/language';
import { ALERT_WORDS, headlineOf } from '@machiakari/core/rules/alert-words';

const MOST_LISTED = 50;

const WORDS = {
  ja: {
    subject: (text: string) => `【まちあかり】${text}`,
    several: (count: number) => `見守り中の地域で新着${count}件`,
    source: '情報元',
    more: (count: number) => `ほか${count}件は、アプリの「お知らせ」でご覧いただけます。`,
    caution: '公的機関の情報は、発生から数日たって公表されることがあります。緊急時は110番・119番へ。',
    stop: 'このメールは、まちあかりアプリの見守りの設定によりお送りしています。\n配信を停止する:',
  },
  en: {
    subject: (text: string) => `Machiakari: ${text}`,
    several: (count: number) => `${count} new in the areas you watch`,
    source: 'Source',
    more: (count: number) => `The Inbox in the app has ${count} more.`,
    caution:
      'Public information may be days old when it is published. In an emergency in Japan, call 110 or 119.',
    stop: 'You get this mail because a watch in the Machiakari app asks for it.\nUnsubscribe:',
  },
};

export interface MailedMatch {
  incident: Incident;
  watchName: string;
}

interface Links {
  publicUrl: string;
  unsubscribeUrl: string;
}

function subjectOf([first, ...others]: [MailedMatch, ...MailedMatch[]], language: Language): string {
  const { area, bundle } = ALERT_WORDS[language];
  if (others.length === 0) return `${headlineOf(first.incident, language)} · ${area(first.watchName)}`;
  return others.every(({ watchName }) => watchName === first.watchName)
    ? bundle(others.length + 1, first.watchName)
    : WORDS[language].several(others.length + 1);
}

function paragraphOf({ incident, watchName }: MailedMatch, language: Language, { publicUrl }: Links): string {
  const when = (incident.timePrecision === 'minute' ? dayAndTime : fullDay)(incident.datedAt, language);
  return [
    `■ ${headlineOf(incident, language)}`,
    `${ALERT_WORDS[language].area(watchName)} · ${incidentPlace(incident, language)}`,
    ...(incident.occurredAt ? [when] : []),
    `${WORDS[language].source}: ${incident.sourceName}`,
    `${publicUrl}/app/incident/${incident.id}`,
  ].join('\n');
}

/** One mail for all that is due to a member, with the headers of one-click unsubscribing (RFC 8058). */
export function writeAlertMail(matches: [MailedMatch, ...MailedMatch[]], language: Language, links: Links) {
  const words = WORDS[language];
  const paragraphs = [
    ...matches.slice(0, MOST_LISTED).map((match) => paragraphOf(match, language, links)),
    ...(matches.length > MOST_LISTED ? [words.more(matches.length - MOST_LISTED)] : []),
    words.caution,
    `${words.stop}\n${links.unsubscribeUrl}\n`,
  ];
  return {
    subject: words.subject(subjectOf(matches, language)),
    text: paragraphs.join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${links.unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
