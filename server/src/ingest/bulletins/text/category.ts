import { CATEGORY_RULES, VAGUE_RULES, type CategoryRule } from './category-rules';
import { isGeneralRemark } from './notices';
import { withoutDenials } from './sentences';
import { readVictim, type Victim } from './victims';

interface Topic {
  rule: CategoryRule;
  words: string;
}

const IMPOSTOR =
  /(?:^|[、)]|内に|において)([^、。〓()\n■\d]{1,18}?)(?:等|など)?を(?:かた|騙[るりっ]|語|名乗|装)/m;
const BEFORE_IMPOSTOR = /^.*(?:内[にで][はて]?|において|[区市町村宅話]に|[話ル]で|に対し)/;

function firstMatch(rules: CategoryRule[], text: string): Topic | null {
  for (const rule of text ? rules : []) {
    const words = rule.wording.exec(text)?.[0];
    if (words) return { rule, words };
  }
  return null;
}

/** What a text says was done, in so many words. */
export function plainTopicOf(text: string): Topic | null {
  return firstMatch(CATEGORY_RULES, withoutDenials(text));
}

/** The verb of the event's own sentence decides, before a coarse subject line and before the details. */
export function topicOf(event: string, subject = '', details = ''): Topic | null {
  const plain = plainTopicOf(event) ?? plainTopicOf(subject);
  if (plain) return plain;
  const vague = firstMatch(VAGUE_RULES, `${event}\n${subject}`);
  const particulars = details
    .split('\n')
    .filter((told) => !isGeneralRemark(told))
    .join('\n');
  const detailed = plainTopicOf(particulars);
  // A digest of sightings mentions all sorts of things. Unless somebody was harmed, it stays one of suspicious people.
  const isDigest =
    vague?.rule.category === 'suspicious_person' && /情報/.test(event) && !readVictim(particulars).noun;
  const sharpens = !isDigest || detailed?.rule.category === 'suspicious_person';
  return (sharpens ? detailed : null) ?? vague ?? firstMatch(VAGUE_RULES, particulars);
}

export function categoryFor({ rule }: Topic, victim: Victim): string {
  return (victim.attributes.includes('child victim') && rule.toChild) || rule.category;
}

/** A few words for a row: 小学生への声かけ, 区役所職員をかたる詐欺の電話. */
export function titleFor({ rule, words }: Topic, victim: Victim, event: string): string {
  const title = rule.title ?? words;
  if (rule.personal && victim.noun) return `${victim.noun}への${title}`;
  const impostor = rule.category === 'fraud' && IMPOSTOR.exec(event)?.[1]?.replace(BEFORE_IMPOSTOR, '');
  return impostor ? `${impostor.trim()}をかたる${title}` : title;
}
