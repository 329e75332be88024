import type { AvatarSpec, Person } from '@machiakari/core/avatars/spec';
import { tidy, withoutSpeech } from '../bulletins/text/sentences';
import { firstPerson } from './first-person';
import { readMentions } from './mention-reader';
import { type Mention, placeOf } from './mentions';
import { isTheirs, narrativeOf } from './narrative';
import { outfitOf } from './outfit';
import { personSections, vehicleSection } from './sections';
import { type Token, tokenise } from './tokens';

/** Most reports describe nobody, and this one scan is all that they cost. */
const MAY_DESCRIBE = new RegExp(
  [
    '特徴|人[着相]|身長|体[格型]|車両|[色髪服衣帽姿鏡]|[黒白紺赤青][いっ系のァ-ヶ]|を[着履]|に乗|を運転|を持って逃',
    '(?:[ァ-ー車歳才代位年]の|らいの|若い|かけた|つけた|をした|持った|ぶった)[男女]',
    '(?:不審者|犯人|行為者)[\\s:：】]|(?:犯人|[男女])(?:は、?|[(（])(?:年齢|[\\d０-９])',
  ].join('|'),
);

const WRAPPED_AT_COMMA = /、\n(?![・■\n])|\n、/g;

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

const saysAnything = ({ mentions, person }: Description) =>
  mentions.length > 0 || Boolean(person.age ?? person.ageGroup);

function findDescription(text: string): Description {
  for (const section of personSections(text)) {
    const introduction = text.slice(0, section.start);
    const listed = readList(section.text, introduction);
    if (!showsLooks(listed) && !(section.surelyOfPerson && saysAnything(listed))) continue;
    if (listed.others) return listed;
    // The sex and the bicycle are often only in the opening sentence.
    const told = readSentences(introduction);
    return {
      ...listed,
      mentions: [...listed.mentions, ...told.mentions],
      person: { ...told.person, ...listed.person },
    };
  }
  return readSentences(text);
}

/** The figure that a report's whole text describes, or null if it describes nobody. */
export function readDescription(report: string, seed: string): AvatarSpec | null {
  if (!MAY_DESCRIBE.test(report)) return null;
  // Tidying would turn ② into a bare digit, and run it into the age that follows.
  const text = withoutSpeech(tidy(report.replace(/[①-⑨]/g, '($&)'))).replace(WRAPPED_AT_COMMA, '、');

  const { mentions, person, others } = findDescription(text);
  const hasLooks = Object.keys(person).some((fact) => fact !== 'sex');
  const ridden = readMentions(tokenise(vehicleSection(text, hasLooks || mentions.length > 0))).filter(
    isVehicle,
  );
  const items = outfitOf([...ridden, ...mentions]);
  return hasLooks || items.length > 0 ? { seed, items, person, ...(others && { others }) } : null;
}
