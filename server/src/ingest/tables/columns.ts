import { foldTyping } from '@machiakari/core/text';
import { OperatorError } from '../../operator-error';
import { BadRow } from '../bad-row';

/** A header without what varies between copies of one table: width, case, spaces and joining marks. */
export function foldHeader(header: string): string {
  return foldTyping(header).replace(/[\s_.・"-]/g, '');
}

/** A folded header without its remarks in brackets: 町丁目(発生地) becomes 町丁目. */
export function bareHeader(header: string): string {
  return foldHeader(header).replace(/\(.*?\)|\[.*?\]|【.*?】/g, '');
}

/** The headers under which a format's fields appear. Messages use the first of each. */
export type Layout<Field extends string> = Record<Field, readonly string[]>;

/** Finds a format's fields in a header, in whatever order they stand. Of two columns with one name, the first holds. */
export class Columns<Field extends string> {
  private readonly positions = new Map<Field, number>();

  constructor(
    private readonly header: string[],
    private readonly layout: Layout<Field>,
  ) {
    const [folded, bare] = [header.map(foldHeader), header.map(bareHeader)];
    for (const field of Object.keys(layout) as Field[]) {
      const names = layout[field].map(foldHeader);
      const position = [folded, bare]
        .flatMap((cells) => names.map((name) => cells.indexOf(name)))
        .find((at) => at >= 0);
      if (position !== undefined) this.positions.set(field, position);
    }
  }

  has(...fields: Field[]): boolean {
    return fields.every((field) => this.positions.has(field));
  }

  /** Refuses the file if it lacks any of these. */
  require(...fields: Field[]): this {
    const missing = fields.filter((field) => !this.has(field)).map((field) => this.layout[field][0]);
    if (missing.length > 0)
      throw new OperatorError(`It lacks the column ${missing.join(' and the column ')}.`);
    return this;
  }

  /** A row's cells by field. A column that the table lacks reads as empty. */
  of(cells: string[]): (field: Field) => string {
    checkWidth(cells, this.header);
    return (field) => cells[this.positions.get(field) ?? cells.length] ?? '';
  }
}

/** A separator that should have been quoted shifts every cell after it into the wrong column. */
export function checkWidth(cells: string[], header: string[]): void {
  if (cells.length > header.length && cells.slice(header.length).some(Boolean))
    throw new BadRow(
      `it has ${cells.length} cells under ${header.length} headers: quote any cell that holds the separator`,
    );
}
