import type { Mark } from '../art/drawing';
import { type CatalogueItem, type Place, shapeNamed } from './catalogue';
import { paintParts } from './paint';
import type { Part } from './shape';
import { BODY } from './shapes/body';
import { BOTTOMS } from './shapes/bottoms';
import { HAIR } from './shapes/hair';
import { TOPS } from './shapes/tops';
import { WORN } from './shapes/worn';

const BACK_TO_FRONT: readonly (Place | Part[])[] = [
  BODY.legs,
  BODY.trunk,
  'bottom',
  'feet',
  'top',
  'waist',
  'collar',
  'back',
  'shoulder',
  'chest',
  'carried',
  'held',
  BODY.hands,
  'hands',
  'neck',
  BODY.head,
  'chin',
  'lip',
  'mouth',
  'hair',
  'eyes',
  'hat',
  'ears',
];

const dashed = (parts: readonly Part[]) => paintParts(parts.map(([, d]) => ['unknown', d]));

/** Left bare, these parts would read as bald or undressed, which the report does not say. */
const UNDESCRIBED: Partial<Record<Place, Mark[]>> = {
  hair: dashed(HAIR.hair.parts.slice(0, 1)),
  top: dashed(TOPS.top.parts),
  bottom: dashed(BOTTOMS.bottoms.parts),
  feet: dashed(WORN.shoes.parts),
};

/** The person alone, without vehicle or frame. Of two items for one place, the first is drawn. */
export function figureMarks(items: readonly CatalogueItem[]): Mark[] {
  const hatted = items.some(({ shape }) => shape.slot === 'hat');
  const hoodie = items.find(({ shape }) => shape === shapeNamed('hoodie'));
  const behind: Mark[] = [];
  const inFront = BACK_TO_FRONT.flatMap((layer) => {
    if (typeof layer !== 'string') return paintParts(layer);
    const item = items.find(({ shape }) => shape.place === layer);
    if (!item) return UNDESCRIBED[layer] ?? [];
    behind.push(...paintParts(item.shape.behind, item.colour));
    const { parts } = hatted && item.shape.tall ? HAIR.hair : item.shape;
    return paintParts(parts, item.itemId === 'hood' ? hoodie?.colour : item.colour);
  });
  return [...behind, ...inFront];
}
