import { CATEGORY_RULES, VAGUE_RULES, type CategoryRule } from './category-rules';
import type { Victim } from './victims';

export interface Topic {
  rule: CategoryRule;
  words: string;
}

const IMPOSTOR = /(?:^|[、)]|内に|において)([^、。〓()\n■\d]{1,18}?)(?:等|など)?を(?:かた|騙|語|名乗|装)/m;

function firstMatch(rules: CategoryRule[], texts: string[]): Topic | null {
  for (const text of texts) {
    for (const rule of text ? rules : []) {
      const words = rule.wording.exec(text)?.[0];
      if (words) return { rule, words };
    }
  }
  return null;
}

/** What the texts are about. They come in order of trust: the verb of the account before a coarse subject line. */
export function topicOf(...texts: string[]): Topic | null {
  return firstMatch(CATEGORY_RULES, texts) ?? firstMatch(VAGUE_RULES, texts);
}

export function categoryFor({ rule }: Topic, victim: Victim): string {
  return (victim.attributes.includes('child victim') && rule.toChild) || rule.category;
}

/** A few words for a row: 小学生への声かけ, 区役所職員をかたる詐欺の電話. */
export function titleFor({ rule, words }: Topic, victim: Victim, event: string): string {
  const title = rule.title ?? words;
  if (rule.personal && victim.noun) return `${victim.noun}への${title}`;
  const impostor =
    rule.category === 'fraud' &&
    IMPOSTOR.exec(event)?.[1]?.replace(/^.*(?:内[にで]は?|において|宅に|話に|[ルで]で|に対し)/, '');
  return impostor ? `${impostor.trim()}をかたる${title}` : title;
}
