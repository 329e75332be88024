import type { AvatarSpec, Person } from '@machiakari/core/avatars/spec';
import { firstPerson } from './first-person';
import { readMentions } from './mention-reader';
import { type Mention, placeOf } from './mentions';
import { isTheirs, narrativeOf } from './narrative';
import { outfitOf } from './outfit';
import { personSection, vehicleSection } from './sections';
import { type Token, tokenise } from './tokens';

/** Most reports describe nobody, and this one scan is all that they cost. */
const MAY_DESCRIBE =
  /特徴|人[着相]|身長|体[格型]|[色髪服衣帽姿黒白紺]|車両|を着|[男女]性?[(（は]|犯人は|[のた](?:若い|中年の?)?[男女]|(?:不審者|犯人|行為者)\s?[:：】]/;

const WRAPPED_AT_COMMA = /、 {0,8}\n(?! {0,8}[・■\n])|\n、/g;

/** Far past the longest real report. */
const LONGEST_TEXT = 20_000;

interface Description {
  mentions: Mention[];
  person: Person;
  others: boolean;
}

function personOf(tokens: Token[]): Person {
  // 太めのズボン is no build. Where a fact is stated twice, the first stands.
  const facts = tokens.flatMap((token, index) => {
    const ofItem = tokens[index + 1]?.kind === 'item' && /^[太細][め目]$/.test(token.word);
    return token.kind === 'fact' && !ofItem ? [token.fact] : [];
  });
  return facts.reduce((person, fact) => ({ ...fact, ...person }), {});
}

function readList(passage: string, introduction: string): Description {
  const { tokens, others } = firstPerson(passage, introduction);
  return { mentions: readMentions(tokens), person: personOf(tokens), others };
}

function readSentences(text: string): Description {
  const { tokens, others } = firstPerson(narrativeOf(text), '');
  const theirs = tokens.map((token, index): Token =>
    isTheirs(token, tokens[index + 1]) ? token : { ...token, kind: 'foreign' },
  );
  return { mentions: readMentions(theirs), person: personOf(tokens), others };
}

const isVehicle = (mention: Mention) => placeOf(mention) === 'vehicle';

function showsLooks({ mentions, person }: Description): boolean {
  const tellingItem = mentions.some(
    (mention) => mention.colour ?? !['vehicle', 'held', 'chest'].includes(placeOf(mention)),
  );
  return tellingItem || Boolean(person.height ?? person.build ?? (person.sex && person.age));
}

function findDescription(text: string): Description {
  const section = personSection(text);
  if (section) {
    const introduction = text.slice(0, section.start);
    const listed = readList(section.text, introduction);
    if (
      showsLooks(listed) ||
      (section.surelyOfPerson && (listed.mentions.length > 0 || Object.keys(listed.person).length > 0))
    ) {
      if (listed.others) return listed;
      // The sex and the bicycle are often only in the opening sentence.
      const told = readSentences(introduction);
      return {
        ...listed,
        mentions: [...listed.mentions, ...told.mentions],
        person: { ...told.person, ...listed.person },
      };
    }
  }
  return readSentences(text);
}

/** The figure that a report's whole text describes, or null if it describes nobody. */
export function readDescription(report: string, seed: string): AvatarSpec | null {
  if (!MAY_DESCRIBE.test(report)) return null;
  // Normalising would turn ② into a bare digit, and run it into the age that follows.
  const text = report
    .slice(0, LONGEST_TEXT)
    .replace(/[①-⑨]/g, '($&)')
    .normalize('NFKC')
    .replaceAll('\r', '')
    .replace(WRAPPED_AT_COMMA, '、');

  const { mentions, person, others } = findDescription(text);
  const hasLooks = Object.keys(person).some((fact) => fact !== 'sex');
  const ridden = readMentions(tokenise(vehicleSection(text, hasLooks || mentions.length > 0))).filter(
    isVehicle,
  );
  const items = outfitOf([...ridden, ...mentions]);
  return hasLooks || items.length > 0 ? { seed, items, person, ...(others && { others }) } : null;
}
