import { ITEM_COLOURS } from './colours';
import type { Shape, Spot } from './shape';
import { BOTTOMS } from './shapes/bottoms';
import { CARRIED } from './shapes/carried';
import { HAIR } from './shapes/hair';
import { HATS } from './shapes/hats';
import { TOPS } from './shapes/tops';
import { VEHICLES } from './shapes/vehicles';
import { WORN } from './shapes/worn';
import { AVATAR_SLOTS, type AvatarSlot, type AvatarSpec } from './spec';

const BY_SLOT = {
  hair: HAIR,
  hat: HATS,
  top: TOPS,
  bottom: BOTTOMS,
  accessory: { ...WORN, ...CARRIED },
  vehicle: VEHICLES,
};

export type ShapeName<Slot extends AvatarSlot = AvatarSlot> = {
  [S in Slot]: keyof (typeof BY_SLOT)[S];
}[Slot];

/** Where on the figure a shape is drawn. */
export type Place = Exclude<AvatarSlot, 'accessory'> | Spot;

export interface CatalogueShape extends Shape {
  slot: AvatarSlot;
  place: Place;
  /** Its position in its slot's list. Of two shapes for one place, the higher is outer or more telling. */
  layer: number;
}

export const SHAPES: ReadonlyMap<string, CatalogueShape> = new Map(
  AVATAR_SLOTS.flatMap((slot) =>
    Object.entries<Shape & { spot?: Spot }>(BY_SLOT[slot]).map(
      ([name, shape], layer) =>
        [name, { ...shape, slot, layer, place: shape.spot ?? (slot as Place) }] as const,
    ),
  ),
);

export function shapeNamed(name: ShapeName): CatalogueShape {
  return SHAPES.get(name) as CatalogueShape;
}

/** A server may be newer than the app: an unknown shape gives null, and an unknown colour counts as unstated. */
export function itemOf(itemId: string) {
  const [name = '', colour = ''] = itemId.split(':');
  const shape = SHAPES.get(name);
  return shape ? { itemId, shape, colour: ITEM_COLOURS.get(colour) } : null;
}

export type CatalogueItem = NonNullable<ReturnType<typeof itemOf>>;

export function knownItems(spec: AvatarSpec): CatalogueItem[] {
  return spec.items.flatMap(({ itemId }) => itemOf(itemId) ?? []);
}
