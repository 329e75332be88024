import { ANIMAL_TERMS } from '@machiakari/core/attributes/scene';
import type { TIME_TERMS } from '@machiakari/core/attributes/time-of-day';
import { ANIMALS } from '../bulletins/text/acts';
import { withoutHouseNumbers } from '../house-numbers';
import type { Animal } from './publishers';
import type { SightingRow } from './row';

const KINDS = {
  人身被害: /人身/,
  捕獲: /捕獲|駆除|captur/i,
  痕跡: /痕|跡|フン|糞|食害|track|trace/i,
  目撃: /目撃|sight/i,
};
const VAGUE_TIMES: Record<keyof typeof TIME_TERMS, RegExp> = {
  morning: /朝|明け/,
  daytime: /昼|日中/,
  evening: /夕/,
  night: /夜|晩|未明/,
};
const ANIMAL_SIGNS = (Object.keys(ANIMAL_TERMS) as Animal[]).map(
  (animal) => [animal, new RegExp(`${ANIMALS[animal].source}|\\b${animal}s?\\b`, 'i')] as const,
);

function firstSigned<Name extends string>(signs: Record<Name, RegExp>, text: string): Name | undefined {
  return (Object.keys(signs) as Name[]).find((name) => signs[name].test(text));
}

export function animalIn(text: string): Animal | undefined {
  const even = text.normalize('NFKC');
  return ANIMAL_SIGNS.find(([, sign]) => sign.test(even))?.[0];
}

/** A species column has the last word, even where it names an animal that we have no term for. */
export function animalOf(row: SightingRow, usual?: Animal): Animal | undefined {
  if (row.one('animal')) return animalIn(row.one('animal'));
  return (
    animalIn(row.all('kind').join(' ')) ??
    usual ??
    animalIn([row.one('title'), ...row.all('description')].join(' '))
  );
}

/** 出没 is true of anything that an animal did, so it stands wherever no column tells the kind. */
export function animalTitle(row: SightingRow, animal: Animal | undefined): string {
  const name = animal ? ANIMAL_TERMS[animal].ja : row.one('animal').replace(/不明|その他/, '') || '動物';
  const kind = firstSigned(KINDS, row.all('kind').join(' ')) ?? '出没';
  return `${name}${kind === '人身被害' ? 'による' : 'の'}${kind}`;
}

/** The time of day that a word such as 未明 tells, in place of an hour. */
export function vagueTimeOf(row: SightingRow): string | undefined {
  return firstSigned(VAGUE_TIMES, row.all('time').join(' '));
}

/** The publisher's own account, then the place and the other facts, one to a line. */
export function summaryOf(row: SightingRow, address = ''): string {
  const facts = [{ label: '場所', text: withoutHouseNumbers(address) }, ...row.labelled('details')]
    .filter(({ text }) => !/^(不明|[-ー]?)$/.test(text))
    .map(({ label, text }) => `${label}：${text}`.replace(/\s+/g, ' '));
  return [...row.all('description').map((text) => text.replace(/\s*\n\s*/g, '\n')), ...facts].join('\n');
}
