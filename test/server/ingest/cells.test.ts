import { DAY_MS, jstInstant, jstParts, MINUTE_MS } from '@machiakari/core/time';
import { BadRow } from '@machiakari/server/ingest/bad-row';
import { withoutHouseNumbers } from '@machiakari/server/ingest/house-numbers';
import { readPoint } from '@machiakari/server/ingest/tables/coordinates';
import { readDateAndTime, readMoment } from '@machiakari/server/ingest/tables/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const two = (number) => String(number).padStart(2, '0');
const wide = (text) => text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
const serialOf = (at) => (at - jstInstant(2000, 1, 1)) / DAY_MS + 36_526;
const minutes = fc
  .nat(10 * 365 * 24 * 60)
  .map((count) => new Date(+jstInstant(2020, 1, 1) + count * MINUTE_MS));

test('every spelling of a day gives its start in Japan', () => {
  fc.assert(
    fc.property(minutes, (instant) => {
      const { year, month, day } = jstParts(instant);
      const at = jstInstant(year, month, day);
      const spellings = [
        `${year}-${two(month)}-${two(day)}`,
        `${year}/${month}/${day}`,
        `${year}.${month}.${day}`,
        `${year}${two(month)}${two(day)}`,
        `${year}年${month}月${day}日.`,
        `令和${year - 2018}年${month}月${day}日(月)`,
        `R${year - 2018}.${month}.${day}`,
        at.toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'Asia/Tokyo' }),
        String(serialOf(at)),
      ];
      for (const text of [...spellings, ...spellings.map(wide)])
        expect(readMoment(text), text).toEqual({ at, precision: 'day' });
    }),
  );
});

test('every spelling of a minute gives the same instant, in whatever zone it is written', () => {
  fc.assert(
    fc.property(minutes, (at) => {
      const { year, month, day, hour, minute } = jstParts(at);
      fc.pre(hour + minute > 0);
      const spellings = [
        at.toISOString(),
        at.toUTCString(),
        new Date(+at - 330 * MINUTE_MS).toISOString().replace('.000Z', '-05:30'),
        `${year}/${month}/${day} ${hour}:${two(minute)}`,
        `${year}/${month}/${day} ${hour}:${two(minute)}-23:59`,
        `${year}${two(month)}${two(day)}${two(hour)}${two(minute)}`,
        `${year}年${month}月${day}日(金) ${hour < 12 ? '午前' : '午後'}${hour % 12}時${minute}分頃`,
        serialOf(at).toFixed(6),
        String(+at),
      ];
      for (const text of spellings) expect(readMoment(text), text).toEqual({ at, precision: 'minute' });
    }),
  );
});

test('the first year of an era and the one before it are read', () => {
  expect(readMoment('令和元年5月1日').at).toEqual(jstInstant(2019, 5, 1));
  expect(readMoment('H31.4.30').at).toEqual(jstInstant(2019, 4, 30));
});

test.each(['01/02/2024', '2023-02-29', '2024-13-01', '2024-01-01 25:61', '4月3日', '昨日', '12'])(
  '%s is not guessed at',
  (text) => {
    expect(() => readMoment(text)).toThrow(BadRow);
  },
);

test('any text gives a valid date, nothing or a reason', () => {
  const piece = fc.constantFrom(...'0123456789-/.:T年月日時分R ', '2024', '令和', '不明');
  fc.assert(
    fc.property(fc.string({ unit: piece }), fc.string({ unit: piece }), (date, time) => {
      try {
        return !Number.isNaN(readDateAndTime(date, time)?.at.getTime());
      } catch (error) {
        return error instanceof BadRow;
      }
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['08', 8, 0, 'hour'],
  ['0', 0, 0, 'hour'],
  ['18時頃', 18, 0, 'hour'],
  ['930', 9, 30, 'minute'],
  ['午後6時半', 18, 30, 'minute'],
  ['午後0時5分', 12, 5, 'minute'],
  ['12:10 AM', 0, 10, 'minute'],
  ['７：００～７：３０', 7, 0, 'minute'],
  ['0.75', 18, 0, 'minute'],
  ['未明', 0, 0, 'day'],
  ['99', 0, 0, 'day'],
])('the time %s is %i:%i, to the %s', (time, hour, minute, precision) => {
  expect(readDateAndTime('2024/5/6 0:00', time)).toEqual({
    at: jstInstant(2024, 5, 6, hour, minute),
    precision,
  });
});

test.each([
  ['35.5,', '138.25 '],
  ['138.25', '35.5'],
  ['35,5', '138,25'],
  ['北緯３５度３０分０秒', '138°15′00″'],
])('the coordinates %s and %s are one point', (first, second) => {
  expect(readPoint(first, second)).toEqual({ lat: 35.5, lng: 138.25 });
});

test.each([
  ['〒010-0001 秋田市見本２丁目１５', '秋田市見本2丁目'],
  ['南区見本566番地1付近(国道230号線から西に約100m)', '南区見本付近(国道230号線から西に約100m)'],
  ['中央区北５条西４丁目３－１０', '中央区北5条西4丁目'],
  ['千代田区三番町百二十番地の三', '千代田区三番町'],
])('%s loses its house number and keeps the rest', (address, kept) => {
  expect(withoutHouseNumbers(address)).toBe(kept);
});
