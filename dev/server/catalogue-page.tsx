/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DRAWN_ANIMALS } from '@machiakari/core/art/animal-glyphs';
import { categoryGlyph } from '@machiakari/core/art/category-glyphs';
import type { Drawing } from '@machiakari/core/art/drawing';
import { drawGlyph } from '@machiakari/core/art/glyph';
import { POST_GLYPHS } from '@machiakari/core/art/post-glyphs';
import { svgText } from '@machiakari/core/art/svg-text';
import { itemOf, SHAPES } from '@machiakari/core/avatars/catalogue';
import { ITEM_COLOURS } from '@machiakari/core/avatars/colours';
import { drawBadge, drawPortrait } from '@machiakari/core/avatars/frames';
import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import { drawSwatch } from '@machiakari/core/avatars/swatch';
import { describeAvatar } from '@machiakari/core/avatars/words';
import { CATEGORY_CODES } from '@machiakari/core/categories';
import { PALETTES } from '@machiakari/core/colours';
import type { Db } from '@machiakari/server/db/connect';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

const AVATARS_SHOWN = 100;

const STYLE = `
  body { margin: 24px; font: 14px/1.5 system-ui, sans-serif; background: ${PALETTES.light.page}; color: ${PALETTES.light.text} }
  h3 { margin: 14px 0 4px; font-size: 14px }
  p { margin: 4px 0; white-space: pre-line; overflow-wrap: anywhere }
  svg { display: block }
  .grid { display: grid; gap: 16px; grid-template-columns: repeat(auto-fill, minmax(var(--cell), 1fr)) }
  .themes { display: flex; border-radius: 12px; overflow: hidden; content-visibility: auto; contain-intrinsic-size: auto 120px }
  .themes > div { flex: 1; display: flex; flex-wrap: wrap; align-items: end; gap: 6px; padding: 8px }
`;

const GLYPHS = [
  ...[...CATEGORY_CODES, 'other'].map((code) => [code, categoryGlyph(code)] as const),
  ...DRAWN_ANIMALS.map((animal) => [animal, categoryGlyph('animal_sighting', [animal])] as const),
  ...Object.entries(POST_GLYPHS),
];

function Art({ drawing, size, title }: { drawing: Drawing; size: number; title?: string }) {
  return <span title={title} dangerouslySetInnerHTML={{ __html: svgText(drawing, size) }} />;
}

function InBothThemes({ children }: { children: ComponentChildren }) {
  return (
    <div class="themes">
      {Object.values(PALETTES).map(({ card, text }) => (
        <div key={card} style={{ background: card, color: text }}>
          {children}
        </div>
      ))}
    </div>
  );
}

function Icons() {
  return (
    <div class="grid" style="--cell: 210px">
      {GLYPHS.map(([name, glyph]) => (
        <div key={name}>
          <InBothThemes>
            {[56, 18].map((size) => (
              <Art key={size} drawing={drawGlyph(glyph, 'currentColor')} size={size} />
            ))}
          </InBothThemes>
          {name}
        </div>
      ))}
    </div>
  );
}

function ShapeInEveryColour({ name }: { name: string }) {
  const itemIds = [name, ...[...ITEM_COLOURS.keys()].map((colour) => `${name}:${colour}`)];
  const items = itemIds.flatMap((itemId) => itemOf(itemId) ?? []);
  return (
    <InBothThemes>
      {items.map((item) => (
        <Art key={item.itemId} title={item.itemId} drawing={drawSwatch(item)} size={48} />
      ))}
    </InBothThemes>
  );
}

function Imported({ spec, category, summary }: { spec: AvatarSpec; category: string; summary: string }) {
  return (
    <article>
      <InBothThemes>
        <Art drawing={drawPortrait(spec, category)} size={140} />
        <Art drawing={drawBadge(spec, category)} size={44} />
      </InBothThemes>
      <h3>{describeAvatar(spec, 'en')}</h3>
      <p lang="ja">{summary}</p>
    </article>
  );
}

/** Every icon and item, and the latest imported avatars beside the text that they were read from. */
export async function cataloguePage(db: Db): Promise<string> {
  const imported = await db
    .selectFrom('incidents')
    .select(['id', 'category', 'summary', 'avatar_spec as spec'])
    .where('avatar_spec', 'is not', null)
    .$narrowType<{ spec: AvatarSpec }>()
    .orderBy('id', 'desc')
    .limit(AVATARS_SHOWN)
    .execute();

  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Machiakari avatars and icons</title>
        <style dangerouslySetInnerHTML={{ __html: STYLE }} />
      </head>
      <body>
        <h1>Avatars and icons</h1>
        <nav>
          <a href="#imported">Imported avatars</a> · <a href="#items">Items</a>
        </nav>
        <h2>Icons</h2>
        <Icons />
        <h2 id="imported">The latest {imported.length} imported avatars</h2>
        <div class="grid" style="--cell: 420px">
          {imported.map(({ id, ...avatar }) => (
            <Imported key={id} {...avatar} />
          ))}
        </div>
        <h2 id="items">
          {SHAPES.size} shapes in {ITEM_COLOURS.size} colours and patterns
        </h2>
        {[...SHAPES].map(([name, { slot, ja, en }]) => (
          <section key={name}>
            <h3>
              {slot} · <code>{name}</code> · <span lang="ja">{ja}</span> · {en}
            </h3>
            <ShapeInEveryColour name={name} />
          </section>
        ))}
      </body>
    </html>,
  )}`;
}
