import type { Gazetteer } from '../../places/gazetteer';
import type { IncidentRecord } from '../reader';
import { redact } from '../redact';
import { accountOf, toldIn } from './text/account';
import { readAttributes, readPartOfDay } from './text/attributes';
import { categoryFor, titleFor, topicOf } from './text/category';
import { leadOf } from './text/lead';
import { scenePassage, timePassage } from './text/passages';
import { readPlace, type Whereabouts } from './text/place';
import { tidy, withoutDenials, withoutSpeech } from './text/sentences';
import { momentOf, readTime } from './text/time';
import { readVictim } from './text/victims';

export interface ReportText extends Whereabouts {
  title: string;
  body: string;
  publishedAt: Date;
  /** The text is known to concern an incident, so it is never taken for a notice. */
  certain?: boolean;
  /** Its place is known already, so none is looked for. */
  hasPlace?: boolean;
}

type TextReading = Pick<
  IncidentRecord,
  'title' | 'summary' | 'occurredAt' | 'timePrecision' | 'place' | 'attributes'
> & {
  /** Null where the text tells of no incident. The title is then empty. */
  category: string | null;
};

/** Animals, fires and weather have bystanders and witnesses, who are not victims. */
const WITHOUT_VICTIMS = new Set([
  'animal_sighting',
  'fire',
  'weather_disaster',
  'daily_life',
  'drugs',
  'adult_entertainment',
]);

/** What a report in free Japanese text says happened, when, where and to whom. */
export function readText(report: ReportText, gazetteer: Gazetteer): TextReading {
  const { publishedAt, certain, prefecture, municipalityCode, served } = report;
  const [title, body] = [tidy(report.title), tidy(report.body)];
  const account = accountOf(body);
  const lead = leadOf(account, title, body);

  const [when, where] = [toldIn(account, 'time'), toldIn(account, 'place')];
  // A kind that offers a choice, such as のぞき・盗撮, is as coarse as a subject line.
  const kind = toldIn(account, 'kind');
  const [exactKind, subject] = kind.includes('・') ? ['', `${kind}\n${title}`] : [kind, title];
  const told = [lead.text, exactKind, toldIn(account, 'victim'), when && toldIn(account, 'story')]
    .join('\n')
    .trim();
  const story = toldIn(account, null, 'story', 'kind');
  const topic = lead.isEvent || certain ? topicOf(told, subject, story) : null;
  const named = readVictim(`${told}\n${/子供|子ども/.exec(withoutSpeech(title))?.[0] ?? ''}`);
  const victim = named.noun || !topic?.rule.personal ? named : readVictim(story);
  const category = topic && categoryFor(topic, victim);

  const timed = timePassage(account, lead.text, title);
  const stated = readTime(timed, publishedAt);
  const scene = scenePassage(account, lead.text, body);
  const whereabouts = { prefecture, municipalityCode, served, atHome: category === 'missing_person' };
  const evidence = {
    event: `${told}\n${where}`,
    story: withoutDenials(`${told}\n${story}`),
    title,
    vehicle: toldIn(account, 'vehicle'),
    looks: toldIn(account, 'looks'),
  };

  return {
    category,
    title: topic ? redact(titleFor(topic, victim, told)) : '',
    summary: redact(lead.inTitle ? `${title}\n${account.text}`.trim() : account.text || title || body),
    ...momentOf(stated, publishedAt),
    place: report.hasPlace ? {} : readPlace([scene, title, story], whereabouts, gazetteer),
    attributes: [
      ...(WITHOUT_VICTIMS.has(category ?? '') ? [] : victim.attributes),
      ...(stated.clock ? [] : readPartOfDay(timed)),
      ...readAttributes(category ?? '', evidence),
    ],
  };
}
