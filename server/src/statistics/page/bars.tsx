/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Change, Counted, SubArea } from '@machiakari/core/api/statistics';
import { categoryGlyph } from '@machiakari/core/art/category-glyphs';
import { drawGlyph } from '@machiakari/core/art/glyph';
import { itemSvg, svgText } from '@machiakari/core/art/svg-text';
import { itemOf } from '@machiakari/core/avatars/catalogue';
import { categoryOf } from '@machiakari/core/categories';
import type { ComponentChildren } from 'preact';
import { datesText } from '../conditions';
import type { Listings } from '../listings';
import { sumOf } from '../sums';
import { grouped } from '../words';
import { linkToAttribute } from './answers';
import { ChartCard, lengthOf } from './chart-card';
import { walkFrom, type ViewProps } from './view';

const SHOWN = { categories: 11, attributes: 8, items: 6, areas: 24 };

/** "A black top" names a colour, and no garment. */
const UNSPECIFIC_SHAPES = ['top', 'bottoms'];

interface RowsProps extends ViewProps {
  section: keyof Listings;
  rows: Counted[];
}

interface BarProps {
  label: string;
  count: number;
  most: number;
  href: string | undefined;
  /** Gives the bar the icon and the hue of a category. */
  emblem?: { category: string; attribute?: string };
  children?: ComponentChildren;
}

function Bar({ label, count, most, href, emblem, children }: BarProps) {
  const Row = href ? 'a' : 'div';
  const glyph = emblem && categoryGlyph(emblem.category, [emblem.attribute ?? '']);
  return (
    <li style={emblem && `--hue: var(--${categoryOf(emblem.category).family})`}>
      <Row class="bar" href={href}>
        {glyph && (
          <span
            class="tile"
            dangerouslySetInnerHTML={{ __html: svgText(drawGlyph(glyph, 'currentColor'), 22) }}
          />
        )}
        <span class="name">{label}</span> {children} <b>{grouped(count)}</b>
        <span class="track">
          <i style={`width: ${lengthOf(count, most)}`} />
        </span>
      </Row>
    </li>
  );
}

export function ChangeMark({ view, change }: ViewProps & { change: Change | null }) {
  if (!change) return null;
  const texts = { up: `↑ ${change.percent}%`, down: `↓ ${-change.percent}%`, level: view.words.level };
  return <span class="change">{texts[change.trend]}</span>;
}

const restNote = ({ words }: ViewProps['view'], unshown: number) => unshown > 0 && words.moreInTable(unshown);

export function CategoryBars({ view }: ViewProps) {
  const { words, language, figures } = view;
  const rows = figures.byCategory;
  const { period } = figures.comparison;
  const compared = period !== null && rows.some(({ change }) => change);
  const notes = [
    restNote(view, rows.length - SHOWN.categories),
    compared && words.changeNote(datesText(period, language)),
  ];
  return (
    <ChartCard view={view} section="category" notes={notes}>
      <ul class="bars">
        {rows.slice(0, SHOWN.categories).map(({ code, name, count, change }) => (
          <Bar
            key={code}
            label={name[language]}
            count={count}
            most={rows[0]!.count}
            href={view.linkWith({ categories: [code] })}
            emblem={{ category: code }}
          >
            <ChangeMark view={view} change={change} />
          </Bar>
        ))}
      </ul>
    </ChartCard>
  );
}

export function AttributeBars({ view, section, rows }: RowsProps) {
  return (
    <ChartCard view={view} section={section} notes={[restNote(view, rows.length - SHOWN.attributes)]}>
      <ul class="bars">
        {rows.slice(0, SHOWN.attributes).map(({ code, name, count }) => (
          <Bar
            key={code}
            emblem={section === 'animal' ? { category: 'animal_sighting', attribute: code } : undefined}
            href={linkToAttribute(view, code)}
            label={name[view.language]}
            count={count}
            most={rows[0]!.count}
          />
        ))}
      </ul>
    </ChartCard>
  );
}

export function SubAreaBars({ view }: ViewProps) {
  const { bySubArea } = view.figures;
  const areas = bySubArea.filter(({ kind }) => kind !== 'rest');
  const rest = sumOf(bySubArea.map(({ kind, count }) => (kind === 'rest' ? count : 0)));
  const most = Math.max(...areas.map(({ count }) => count));
  function linkTo({ kind, code, point }: SubArea) {
    if (point) return view.linkWith(walkFrom(point));
    return kind === 'town' ? undefined : view.linkToArea(code);
  }
  const bars = areas.map((area, index) => (
    <Bar key={index} label={area.name[view.language]} count={area.count} most={most} href={linkTo(area)} />
  ));
  return (
    <ChartCard view={view} section="subArea" notes={[rest > 0 && view.words.areasLeftOut(rest)]}>
      <p class="secondary">{view.words.noRanking}</p>
      <ul class="bars">{bars.slice(0, SHOWN.areas)}</ul>
      {bars.length > SHOWN.areas && (
        <details>
          <summary>{view.words.showMore(bars.length - SHOWN.areas)}</summary>
          <ul class="bars">{bars.slice(SHOWN.areas)}</ul>
        </details>
      )}
    </ChartCard>
  );
}

/** The commonest clothes, colours or vehicles, each drawn as the avatars wear it. */
export function ItemGallery({ view, section, rows }: RowsProps) {
  const shown = rows.filter(({ code }) => !UNSPECIFIC_SHAPES.includes(code)).slice(0, SHOWN.items);
  const picture = (code: string) => itemSvg(itemOf(section === 'colours' ? `top:${code}` : code)!, 64);
  return (
    <ChartCard view={view} section={section}>
      <ul class="items">
        {shown.map(({ code, name, count }) => (
          <li key={code}>
            <span dangerouslySetInnerHTML={{ __html: picture(code) }} />
            {name[view.language]} <b>{grouped(count)}</b>
          </li>
        ))}
      </ul>
    </ChartCard>
  );
}
