import type { HAZARD_TERMS } from '@machiakari/core/attributes/hazards';
import { z } from 'zod';
import { areaSchema, optional, readElement, repeated, words, type Telegram } from '../telegram';

export type Hazard = Exclude<keyof typeof HAZARD_TERMS, 'earthquake'>;

/** 警報, 危険警報 and 特別警報, by the alert levels that they stand for. */
export type Level = 3 | 4 | 5;

/** The highest warning of one hazard in one municipality. */
export interface Warning {
  level: Level;
  name: string;
  /** JMA's names for the parts of the municipality that it is in force in. */
  areas: string[];
  /** "issued" is from no warning at all, "changed" from another level. */
  onset: 'issued' | 'changed' | 'continued';
}

/** What one telegram says of one hazard. */
export interface WarningReport {
  reportedAt: number;
  sentAt: number;
  /** From VPWW53 or 54, which tell of every hazard at once and call a level 4 a plain 警報. */
  combined: boolean;
  cancels: boolean;
  headline: string;
  /** By municipality code: its warning, or else JMA's words for why it has none, which may be empty. */
  said: Record<string, Warning | string>;
}

/** `type` is the word in the title of the hazard's own telegram, and `names` matches its warnings and advisory. */
const HAZARDS: Record<Hazard, { type?: string; names: RegExp }> = {
  'heavy rain': { type: '大雨', names: /大雨/ },
  landslide: { type: '土砂', names: /土砂災害|大雨/ },
  flood: { names: /洪水/ },
  'storm surge': { type: '高潮', names: /高潮/ },
  storm: { type: '暴風', names: /[暴強]風(?!雪)/ },
  snowstorm: { type: '暴風', names: /風雪/ },
  'high wave': { type: '波浪', names: /波浪/ },
  'heavy snow': { type: '大雪', names: /大雪/ },
};

const COMBINED_TYPE = /^気象(特別警報・)?警報・注意報(\(H27\))?$/;
/** A combined telegram has one 大雨警報 for two hazards, and says which in its Condition. */
const RAIN_CONDITIONS: Partial<Record<Hazard, string>> = { 'heavy rain': '浸水害', landslide: '土砂災害' };

const itemSchema = z.object({
  Area: areaSchema,
  Kind: repeated(
    z.object({
      Name: words.default(''),
      Status: words,
      Condition: words.optional(),
      LastKind: optional({ Name: words.default('') }),
    }),
  ),
});
export type AreaItem = z.output<typeof itemSchema>;

const bodySchema = z.object({ Warning: repeated(z.looseObject({ type: words })) });

/** A telegram's silence lifts only these. */
export function hazardsToldBy({ type }: Telegram): Hazard[] {
  const all = Object.keys(HAZARDS) as Hazard[];
  const word = /^気象警報・注意報\(R06\)\((.+)\)$/.exec(type)?.[1];
  return COMBINED_TYPE.test(type) ? all : all.filter((hazard) => word && HAZARDS[hazard].type === word);
}

export function areaItemsOf({ body }: Telegram): AreaItem[] {
  const list = readElement(bodySchema, body).Warning.find(
    ({ type }) => type === '気象警報・注意報(市町村等)',
  );
  return readElement(z.object({ Item: repeated(itemSchema) }), list).Item;
}

function levelOf(name = ''): Level | 0 {
  if (!name.endsWith('警報')) return 0;
  return name.endsWith('特別警報') ? 5 : name.endsWith('危険警報') ? 4 : 3;
}

function sayOf(hazard: Hazard, items: AreaItem[]): Warning | string {
  const kinds = items
    .flatMap(({ Area, Kind }) =>
      Kind.map((kind) => ({ ...kind, area: Area.Name, level: levelOf(kind.Name) })),
    )
    .filter(({ Name }) => !Name || HAZARDS[hazard].names.test(Name));
  const condition = RAIN_CONDITIONS[hazard];
  const inForce = kinds
    .filter(({ level, Status }) => level > 0 && Status !== '解除')
    .filter(
      ({ Name, Condition }) =>
        !condition || !Name.includes('大雨') || (Condition || '浸水害').includes(condition),
    )
    .sort((a, b) => b.level - a.level);
  const ended = kinds.find(
    ({ level, Status }) => /警報から注意報/.test(Status) || (level && Status === '解除'),
  );

  const [top] = inForce;
  if (!top?.level) {
    const { Name, Status = '' } = ended ?? kinds.find(({ level }) => !level) ?? {};
    return Name ? `${Name}(${Status})` : Status;
  }
  const highest = inForce.filter(({ level }) => level === top.level);
  const isNew =
    !ended && inForce.every(({ Status, LastKind }) => Status === '発表' && !levelOf(LastKind?.Name));
  return {
    level: top.level,
    name: condition && top.Condition ? `${top.Name}(${condition})` : top.Name,
    areas: highest.map(({ area }) => area),
    onset: isNew ? 'issued' : highest.some(({ Status }) => Status === '継続') ? 'continued' : 'changed',
  };
}

export function reportOn(hazard: Hazard, telegram: Telegram, areas: Map<string, AreaItem[]>): WarningReport {
  const { reportedAt, sentAt, cancels, type, title, headline } = telegram;
  return {
    reportedAt,
    sentAt,
    combined: COMBINED_TYPE.test(type),
    cancels,
    headline: headline && `【${title}】${headline}`,
    said: Object.fromEntries([...areas].map(([code, items]) => [code, sayOf(hazard, items)])),
  };
}
