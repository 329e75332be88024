import type { LatLng } from '@machiakari/core/geo';
import { foldTyping } from '@machiakari/core/text';
import type { Table } from '../reader';
import { checkWidth } from '../tables/columns';
import { readPoint } from '../tables/coordinates';
import { readDateAndTime, readYear, type Moment } from '../tables/dates';
import { inFiscalYear, type YearOf } from './caption';
import type { FieldPositions, SightingField } from './fields';

const MONTH_AND_DAY = /^(\d{1,2})\s*[/月]\s*(\d{1,2})(?![\d/])日?(.*)$/s;
const DITTO = /^(?:〃|同上)$/;

/** Clerks write 〃 for what the row above says. */
export function withoutDittos(table: Table): Table {
  const rows = {
    async *[Symbol.asyncIterator]() {
      let above: string[] = [];
      for await (const { line, cells } of table.rows) {
        above = cells.map((cell, at) => (DITTO.test(cell) ? (above[at] ?? cell) : cell));
        yield { line, cells: above };
      }
    },
  };
  return { ...table, rows };
}

/** One row of a table of sightings, by field. */
export class SightingRow {
  constructor(
    private readonly cells: string[],
    private readonly header: string[],
    private readonly positions: FieldPositions,
    private readonly yearOf: YearOf,
  ) {
    checkWidth(cells, header);
  }

  /** The field's filled cells, each with its header. */
  labelled(field: SightingField): { label: string; text: string }[] {
    return this.positions[field]
      .map((position) => ({
        label: this.header[position]!,
        text: (this.cells[position] ?? '').normalize('NFC'),
      }))
      .filter(({ text }) => text);
  }

  all(field: SightingField): string[] {
    return [...new Set(this.labelled(field).map(({ text }) => text))];
  }

  one(field: SightingField): string {
    return this.labelled(field)[0]?.text ?? '';
  }

  point(): LatLng | undefined {
    const [lat = '', lng = ''] = this.one('coordinates').split(/[\s,、/]+/);
    return readPoint(this.one('lat'), this.one('lng')) ?? readPoint(lat, lng);
  }

  moment(): Moment | null {
    const [time, minute] = [foldTyping(this.one('time')), foldTyping(this.one('minute'))];
    return readDateAndTime(
      this.wholeDate(),
      /^\d/.test(minute) ? `${parseInt(time)}:${parseInt(minute)}` : time,
    );
  }

  /** Some tables spread a date over columns: year, month and day, or the fiscal year and the rest. */
  private wholeDate(): string {
    const date = this.one('date') || this.one('day');
    const folded = foldTyping(date);
    const withMonth = /^\d{1,2}日?$/.test(folded)
      ? `${parseInt(foldTyping(this.one('month')))}/${folded}`
      : folded;
    const [, month, day, rest] = MONTH_AND_DAY.exec(withMonth) ?? [];
    if (!month) return date;
    const year =
      readYear(this.one('year')) ||
      inFiscalYear(this.one('fiscalYear'))(Number(month)) ||
      this.yearOf(Number(month));
    return year ? `${year}/${month}/${day} ${rest}` : withMonth;
  }
}
