import { DRAWN_ANIMALS } from '@machiakari/core/art/animal-glyphs';
import { categoryGlyph } from '@machiakari/core/art/category-glyphs';
import { drawGlyph } from '@machiakari/core/art/glyph';
import { POST_GLYPHS } from '@machiakari/core/art/post-glyphs';
import { svgText } from '@machiakari/core/art/svg-text';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import { itemOf, knownItems, SHAPES } from '@machiakari/core/avatars/catalogue';
import { ITEM_COLOURS } from '@machiakari/core/avatars/colours';
import { figureMarks } from '@machiakari/core/avatars/figure';
import { drawBadge, drawPortrait } from '@machiakari/core/avatars/frames';
import { AVATAR_SLOTS } from '@machiakari/core/avatars/spec';
import { drawSwatch } from '@machiakari/core/avatars/swatch';
import { describeAvatar } from '@machiakari/core/avatars/words';
import { CATEGORY_CODES } from '@machiakari/core/categories';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const wearing = (...itemIds) => ({
  seed: 'a',
  items: itemIds.map((itemId) => ({ slot: itemOf(itemId)?.shape.slot ?? 'top', itemId })),
});
const portrait = (spec) => drawPortrait(spec, 'groping');
const picture = (drawing, size) => sharp(Buffer.from(svgText(drawing, size)));

describe('the catalogue', () => {
  it('holds over 2,000 different items across all six slots', () => {
    const itemIds = [...SHAPES.keys()].flatMap((shape) =>
      [...ITEM_COLOURS.keys()].map((colour) => `${shape}:${colour}`),
    );
    const pictures = new Set(itemIds.map((itemId) => svgText(drawSwatch(itemOf(itemId)), 48)));

    expect(pictures.size).toBeGreaterThan(2000);
    expect([...new Set([...SHAPES.values()].map(({ slot }) => slot))]).toEqual(AVATAR_SLOTS);
  });

  it('shows every shape on the figure, unlike any other and unlike the neutral figure', async () => {
    const specs = [wearing(), ...[...SHAPES.keys()].map((shape) => wearing(`${shape}:blue`))];
    const pixels = await Promise.all(specs.map((spec) => picture(portrait(spec), 70).raw().toBuffer()));

    expect(new Set(pixels.map((bytes) => bytes.toString('base64'))).size).toBe(specs.length);
  });
});

describe('a figure', () => {
  it('uses no colour of clothing where the report states none', () => {
    const uncoloured = wearing('short_hair', 'cap', 'suit', 'jeans', 'mask', 'sneakers');
    const marks = figureMarks(knownItems(uncoloured));

    for (const { fill } of ITEM_COLOURS.values()) expect(marks.map((mark) => mark.fill)).not.toContain(fill);
  });

  it('tells an undescribed head and body from bald and bare ones', () => {
    const dashes = (spec) => portrait(spec).marks.filter((mark) => mark.strokeDasharray).length;

    expect(dashes(wearing())).toBe(4);
    expect(dashes(wearing('bald', 'no_top', 'shorts', 'sandals'))).toBe(0);
  });

  it('is the same whatever the seed, sex, age or build', () => {
    const spec = wearing('hoodie:black');
    const other = { ...spec, seed: 'b', person: { sex: 'female', ageGroup: 'elderly', build: 'heavy' } };

    expect(portrait(other)).toEqual(portrait(spec));
    expect(drawBadge(other, 'theft')).toEqual(drawBadge(spec, 'theft'));
  });

  it('leaves out an item that it does not know, in picture and in words', () => {
    const unknown = fc.oneof(
      fc.string(),
      fc.constantFrom('kimono:red', 'constructor', '__proto__', '"><script>'),
    );
    fc.assert(
      fc.property(unknown, (itemId) => {
        fc.pre(!SHAPES.has(itemId.split(':')[0]));
        expect(portrait(wearing('cap:red', itemId))).toEqual(portrait(wearing('cap:red')));
        expect(describeAvatar(wearing('cap:red', itemId), 'en')).toBe('Red cap');
      }),
    );
  });

  it('treats a colour that it does not know as unstated', () => {
    expect(portrait(wearing('cap:teal'))).toEqual(portrait(wearing('cap')));
  });

  it('stands for any described incident, and for a suspicious person even without a description', () => {
    expect(avatarOf({ id: '1', category: 'theft', avatarSpec: wearing('cap') })).toEqual(wearing('cap'));
    expect(avatarOf({ id: '1', category: 'suspicious_person', avatarSpec: null }).items).toEqual([]);
    expect(avatarOf({ id: '1', category: 'theft', avatarSpec: null })).toBeNull();
  });

  it.each([
    [
      {
        ...wearing('short_hair:gold', 't_shirt:white', 'jeans'),
        person: { sex: 'male', age: { from: 30, to: 49 }, height: { from: 170, to: 170 }, build: 'slim' },
      },
      '男性、30〜40代、身長170cmくらい、やせ型、金色の短髪、白のTシャツ、ジーンズ',
      'Male, 30s to 40s, about 170 cm tall, slim build, short blond hair, white T-shirt, jeans',
    ],
    [
      { ...wearing(), person: { age: { from: 20, to: 25 }, ageGroup: 'young' } },
      '20〜25歳くらい',
      '20–25 years old',
    ],
    [wearing(), '特徴の記載なし', 'No description given'],
  ])('is put in words in both languages', (spec, ja, en) => {
    expect([describeAvatar(spec, 'ja'), describeAvatar(spec, 'en')]).toEqual([ja, en]);
  });
});

describe('the icons', () => {
  it('differ from one another over a tenth of their square at pin size', async () => {
    const glyphs = Object.entries({
      ...Object.fromEntries([...CATEGORY_CODES, 'other'].map((code) => [code, categoryGlyph(code)])),
      ...Object.fromEntries(
        DRAWN_ANIMALS.map((animal) => [animal, categoryGlyph('animal_sighting', ['night', animal])]),
      ),
      ...POST_GLYPHS,
    });
    const inks = await Promise.all(
      glyphs.map(([, glyph]) =>
        picture(drawGlyph(glyph, 'black'), 18).extractChannel('alpha').raw().toBuffer(),
      ),
    );

    inks.forEach((ink, a) =>
      inks.slice(0, a).forEach((other, b) => {
        const difference = ink.reduce((sum, value, at) => sum + Math.abs(value - other[at]) / 255, 0);
        expect(difference / ink.length, `${glyphs[a][0]} and ${glyphs[b][0]}`).toBeGreaterThan(0.1);
      }),
    );
  });

  it('give every unknown category the same generic one', () => {
    expect(categoryGlyph('meteor')).toBe(categoryGlyph('constructor'));
  });
});
