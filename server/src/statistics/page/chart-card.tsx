/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { Line, Listings } from '../listings';
import { grouped } from '../words';
import type { ViewProps } from './view';

type Sentences = (string | false | undefined)[];

export function Notes({ view, notes }: ViewProps & { notes: Sentences }) {
  const text = notes.filter(Boolean).join(view.language === 'ja' ? '' : ' ');
  return text ? <p class="secondary">{text}</p> : null;
}

function LinesTable({ view: { words, language }, lines }: ViewProps & { lines: Line[] }) {
  const { item, count, before, percent } = words.headings;
  const compared = lines.some(({ change }) => change);
  return (
    <table>
      <thead>
        <tr>
          {[item, count, ...(compared ? [before, percent] : [])].map((heading) => (
            <th key={heading} scope="col">
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {lines.map((line, index) => (
          <tr key={index}>
            <th scope="row">{[line.item, line.detail].join(language === 'ja' ? '' : ' ').trim()}</th>
            <td>{grouped(line.count)}</td>
            {compared && <td>{line.change ? grouped(line.change.before) : '–'}</td>}
            {compared && <td>{line.change?.percent ?? '–'}</td>}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface Props extends ViewProps {
  section: keyof Listings;
  notes?: Sentences;
  /** In place of the section's lines, one to a row. */
  table?: ComponentChildren;
  children: ComponentChildren;
}

/** A chart under its title, with its figures folded away behind it. A section without figures draws nothing. */
export function ChartCard({ view, section, notes = [], table, children }: Props) {
  const { words, listings } = view;
  const title = words.sections[section];
  if (listings[section].length === 0) return null;
  return (
    <section class="card chart" id={section} aria-label={title}>
      <h3>{title}</h3>
      {children}
      <Notes view={view} notes={notes} />
      <details class="figures">
        <summary aria-label={words.tableOf(title)}>{words.asTable}</summary>
        {table ?? <LinesTable view={view} lines={listings[section]} />}
      </details>
    </section>
  );
}

/** A count as a CSS length, out of the largest one drawn. */
export const lengthOf = (count: number, most: number) => `${((100 * count) / (most || 1)).toFixed(1)}%`;
