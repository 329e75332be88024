import type { Counted, Statistics } from '@machiakari/core/api/statistics';
import { attributeGroupOf, attributeLabel, type AttributeGroup } from '@machiakari/core/attributes/groups';
import { itemOf, SHAPES } from '@machiakari/core/avatars/catalogue';
import { ITEM_COLOURS } from '@machiakari/core/avatars/colours';
import type { AvatarSlot } from '@machiakari/core/avatars/spec';
import { capitalised } from '@machiakari/core/avatars/words';
import type { Localised } from '@machiakari/core/language';
import type { Tally } from '../incidents/tally';
import { lazyPer } from '../places/lazy';
import { commonestFirst, sumByKey } from './sums';

const CLOTHING: AvatarSlot[] = ['hat', 'top', 'bottom', 'accessory'];

export function attributesIn({ byAttribute }: Tally, group: AttributeGroup): Counted[] {
  return commonestFirst(
    sumByKey(byAttribute, (attribute) => attributeGroupOf(attribute) === group && attribute),
    (code) => ({ ja: attributeLabel(code, 'ja'), en: attributeLabel(code, 'en') }),
  );
}

const NAMES = { shape: SHAPES, colour: ITEM_COLOURS };

/** An item's id is `shape:colour`. A national page meets thousands of them, and the same ones each time. */
const partsOf = lazyPer((id: string) => {
  const [shape = '', colour = ''] = id.split(':');
  return { shape, colour, slot: itemOf(id)?.shape.slot };
});

function itemsBy(part: keyof typeof NAMES, slots: AvatarSlot[], { byItem }: Tally): Counted[] {
  const names = NAMES[part];
  const sums = sumByKey(byItem, (id) => {
    const { slot, [part]: code } = partsOf(id);
    return slot && slots.includes(slot) && names.has(code) && code;
  });
  return commonestFirst(sums, (code) => {
    const { ja, en }: Localised = names.get(code)!;
    return { ja, en: capitalised(en) };
  });
}

export function descriptionsIn(tally: Tally): Statistics['descriptions'] {
  return {
    total: tally.described,
    clothes: itemsBy('shape', CLOTHING, tally),
    colours: itemsBy('colour', CLOTHING, tally),
    vehicles: itemsBy('shape', ['vehicle'], tally),
  };
}
