import { gzipSync } from 'node:zlib';
import { openDocuments } from '@machiakari/server/ingest/files/open-documents';
import { OperatorError } from '@machiakari/server/operator-error';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { setUpImports, tableCells, tableText } from '../../support/imports';

const { load, stored } = setUpImports();

const csv = (rows, config) => `${Papa.unparse(rows, config)}\r\n`;
const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)])));
const titled = ([header, ...rows]) => [
  ['[令和7年] 一覧'],
  ['出力日', '2025-07-01'],
  [],
  header,
  [],
  ...rows,
  header.map(() => ''),
];

/** What a spreadsheet makes of text: dates become dates, and digits become numbers without their leading zeros. */
function typedCell(text) {
  if (/^\d{4}-\d\d-\d\d/.test(text))
    return { value: new Date(`${text} UTC`), type: Date, format: 'yyyy/mm/dd hh:mm' };
  if (/^\d+:\d\d$/.test(text))
    return { value: new Date(`1899-12-30 ${text} UTC`), type: Date, format: 'hh:mm' };
  return /^[\d.]+$/.test(text) ? Number(text) : text || null;
}
const workbook = (rows) =>
  writeXlsxFile([
    { sheet: '説明', data: [['この表の見方']] },
    { sheet: '一覧', data: rows.map((cells) => cells.map(typedCell)) },
  ]).toBuffer();

const SAVINGS = {
  'tabs in UTF-16': (rows) => iconv.encode(csv(rows, { delimiter: '\t' }), 'utf16le', { addBOM: true }),
  'semicolons, all quoted, with a byte-order mark': (rows) =>
    `\ufeff${csv(rows, { delimiter: ';', quotes: true })}`,
  'CP932 with title rows and empty rows': (rows) => iconv.encode(csv(titled(rows)), 'cp932'),
  'gzipped, with the columns reversed': (rows) => gzipSync(csv(rows.map((cells) => cells.toReversed()))),
  'zipped beside a manual': (rows) =>
    zip({
      'readme.txt': 'お読みください',
      'a.pdf': '%PDF',
      '__MACOSX/._a.csv': '\0\x05',
      '表/a.csv': csv(rows),
    }),
  'a workbook with title rows': (rows) => workbook(titled(rows)),
  'a zipped workbook': async (rows) => zip({ 'a.xlsx': await workbook(rows) }),
};

describe.each(['theft.csv', 'traffic.csv', 'wildlife.csv', 'records.csv'])('%s', (name) => {
  const options = name === 'wildlife.csv' ? { sourceName: '見本県', category: 'animal_sighting' } : {};

  test.each(Object.keys(SAVINGS))('gives the same incidents when saved as %s', async (saving) => {
    const { read, added } = await load(tableText(name), options);
    expect(added).toBeGreaterThan(2);
    const again = await load(await SAVINGS[saving](tableCells(name)), options);
    expect(again).toMatchObject({ read, added: 0, updated: 0, withdrawn: 0, unchanged: added });
  });
});

test('any cells survive quoting and the ends of chunks, each row under the line on which it starts', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'あ熊𠮷a1,"\n;\t ') }).map((text) => `表${text}。`);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { minLength: 3, maxLength: 6 }), async (sample) => {
      const rows = Array.from({ length: 4000 }, (_, index) => sample[index % sample.length]);
      let next = 2;
      const expected = rows.map((cells) => {
        const line = next;
        next += cells.join().split('\n').length;
        return { line, cells };
      });
      const read = [];
      for await (const table of openDocuments({
        name: 'a',
        body: [Buffer.from(csv([['甲', '乙', '丙'], ...rows]))],
      }))
        for await (const row of table.rows) read.push(row);
      expect(read).toEqual(expected);
    }),
    { numRuns: 10 },
  );
});

test('a million empty rows are not rows', async () => {
  expect(await load(tableText('theft.csv') + ',,,\n'.repeat(1_000_000))).toMatchObject({ read: 6, added: 5 });
});

test('a total and a footnote below a table are skipped', async () => {
  expect(await load(`${tableText('theft.csv')}合計,6件\n※暫定値`)).toMatchObject({
    read: 8,
    added: 5,
    skipped: 2,
  });
});

test('a JSON array, indented or not, gives what JSON Lines do', async () => {
  const records = tableText('records.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  await load(tableText('records.jsonl'));
  expect(await load(JSON.stringify(records))).toMatchObject({ unchanged: 3 });
  expect(await load(JSON.stringify(records, null, 2))).toMatchObject({ unchanged: 3 });
  expect(await load(JSON.stringify(records[0], null, 2))).toMatchObject({ unchanged: 1 });
  expect(await load('[]')).toMatchObject({ read: 0 });
});

function zipClaiming(bytes, name) {
  const archive = Buffer.from(zip({ [name]: 'a,b\n'.repeat(100) }));
  archive.writeUInt32LE(bytes, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

const theft = tableText('theft.csv');
const page = '<!DOCTYPE html>\n<html><body><h1>Error</h1></body></html>\n';

test.each([
  ['an empty file', '', /is empty/],
  ['an error page', page, /is an HTML page/],
  ['a table that ends in an error page', theft + page, /cut off \(it ends in an HTML page/],
  ['a table that stops in a row', theft.slice(0, -20), /cut off \(line 7 stops/],
  ['a table that stops in a quoted cell', tableText('records.csv').slice(0, -20), /cut off .* line 4/],
  [
    'a stray quote',
    theft.replace('紀尾井町', '"紀尾"井町').replace('40歳代', '"40歳代"'),
    /stray quote .* line 5/,
  ],
  ['an endless row', `${theft}"${'あ'.repeat(1_100_000)}`, /longer than the limit/],
  ['JSON Lines that stop midway', tableText('records.jsonl').slice(0, -20), /cut off \(line 3/],
  [
    'a JSON array that is never closed',
    `[${tableText('records.jsonl').trim().replaceAll('\n', ',')}`,
    /cut off/,
  ],
  ['XML that stops midway', '<?xml version="1.0"?><rss><channel></channel>', /cut off \(<rss>/],
  ['half a gzip', gzipSync(theft).subarray(0, 200), /cut off or damaged/],
  ['half a zip', zip({ 'a.csv': theft }).subarray(0, 200), /cut off or damaged/],
  [
    'a zip whose second file is cut off',
    zip({ 'a.csv': theft, 'b.csv': theft.slice(0, -20) }),
    /\(b\.csv\) is cut off/,
  ],
  ['a zip that unpacks to too much', zipClaiming(2e9, 'a.csv'), /limit of 1024 MB/],
  ['a workbook that unpacks to too much', zipClaiming(2e8, 'xl/workbook.xml'), /limit of 128 MB/],
  ['a workbook that understates its size', zipClaiming(10, 'xl/workbook.xml'), /damaged/],
  [
    'a file packed over and over',
    [1, 2, 3, 4].reduce((bytes) => gzipSync(bytes), theft),
    /packed more than 3 times/,
  ],
  ['an old Excel file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /save it as \.xlsx or CSV/],
  ['a table of something else', '品名,数量,単価\nりんご,3,120\n', /no known format.*品名, 数量, 単価/],
])('%s is refused by name, and changes nothing', async (_, content, cause) => {
  const error = await load(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).toMatch(cause);
  expect(error.message).toContain('sample.csv');
  expect(await stored()).toEqual([]);
});
