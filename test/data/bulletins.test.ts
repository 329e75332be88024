import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { importFile } from '@machiakari/server/ingest/import-file';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { addRealTowns } from '../support/towns';
import { samples, seed } from './labels/bulletins.json';

const [YEAR, MONTH] = ['maillog_2024.json.gz', 'maillog_2026-01.csv'].map((name) =>
  join(process.env.PUBLIC_DATA_DIR, 'bulletins', name),
);
const STANDARD =
  /^\s*(?:【[^】]*】\s*)*(\d{4})年(\d+)月(\d+)日\(.\)、午([前後])(\d+)時(\d+)分ころ、([^。、]+)で、([^。]*)/;

const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const percent = (part, whole) => `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;

let server, mails, summaries;

const shown = (source) =>
  server.db
    .selectFrom('incidents')
    .innerJoin('sources', 'sources.id', 'source_id')
    .select([
      'source_key',
      'content_hash',
      'status',
      'status_at',
      'status_note',
      'published_at',
      'occurred_at',
    ])
    .select(['category', 'municipality', 'town', 'summary'])
    .where('sources.name', '=', source)
    .orderBy('source_key')
    .execute();

beforeAll(async () => {
  server = await startTestServer({ duties: ['api'] });
  await addRealTowns(server);
  summaries = [];
  for (const path of [YEAR, MONTH])
    summaries.push(await importFile(server.services, path, { sourceName: 'whole' }));

  const incidents = await shown('whole');
  const byKey = new Map(incidents.map((incident) => [incident.source_key, incident]));
  const followedUp = incidents.filter(({ status_at }) => status_at);
  const rows = Papa.parse(readFileSync(MONTH, 'utf8'), { skipEmptyLines: true }).data.slice(1);
  mails = [
    ...JSON.parse(gunzipSync(readFileSync(YEAR))),
    ...rows.map(([send_at, subject, message, send_by]) => ({ send_at, subject, message, send_by })),
  ].map((raw) => {
    const sent = new Date(`${raw.send_at.replace(' ', 'T')}+09:00`);
    const subject = raw.subject.normalize('NFKC').replaceAll('〜', '~').replace(/\s+/g, ' ').trim();
    return {
      raw,
      key: sha256(`${raw.send_at}\n${raw.subject}`).slice(0, 12),
      opening: STANDARD.exec(raw.message.normalize('NFKC')),
      incident: byKey.get(`${sent.toISOString()} ${sha256(subject).slice(0, 16)}`),
      followed: followedUp.find(({ status_at }) => +status_at === +sent),
    };
  });
});
afterAll(() => server.stop());

function expectedCategory(clause) {
  const child = /小学生|中学生|高校生|未就学児/.test(clause);
  if (/下半身/.test(clause)) return 'suspicious_person';
  if (/ひったくり/.test(clause)) return 'snatch_theft';
  if (/触られ/.test(clause)) return 'groping';
  if (/撮られ/.test(clause)) return 'covert_filming';
  if (/(声をかけられ|つきまとわれ)ました$/.test(clause))
    return child ? 'child_approach' : 'suspicious_person';
  // What is left is free wording, nearly always of violence.
  return child ? 'child_harm' : 'assault';
}

/** An address as far as its 丁目, in one spelling. */
function spelt(address) {
  return address
    .replace(/東京都|西多摩郡|大字/g, '')
    .replace(/[ヶケ]/g, 'が')
    .replace(/([一二三四五六七八九])丁目/, (_, digit) => `${'一二三四五六七八九'.indexOf(digit) + 1}丁目`)
    .replace(/(?<=丁目).*|(\d+番.*|無番地.*|の?(路上|[^の]+内|付近))$/, '');
}

test('every mail is accounted for, and nearly none is rejected', () => {
  const total = (name) => summaries.reduce((sum, summary) => sum + summary[name], 0);
  console.info(summaries.map(({ rejections, ...counts }) => JSON.stringify(counts)).join('\n'));
  expect(total('added') + total('updated') + total('unchanged') + total('skipped') + total('rejected')).toBe(
    mails.length,
  );
  expect(total('rejected')).toBeLessThan(mails.length / 1000);
});

test('bulletins that open with the standard sentence have the right time, town and category', () => {
  const standard = mails.filter(({ opening }) => opening);
  // A correction rightly departs from what the first mail said.
  const standing = standard.filter(
    ({ incident }) => !/訂正|正しい/.test(incident?.status_note ?? '') && incident?.status !== 'corrected',
  );
  const placed = standing.filter(({ opening: [, year, month, day, half, hour, minute, place], incident }) => {
    const time = Date.UTC(year, month - 1, day, (hour % 12) + (half === '後' ? 12 : 0) - 9, minute);
    return +incident?.occurred_at === time && spelt(incident.municipality + incident.town) === spelt(place);
  });
  const sorted = standing.filter(
    ({ opening, incident }) => incident?.category === expectedCategory(opening[8]),
  );

  console.info(
    `standard sentence: ${standard.length}, of which ${standard.length - standing.length} were corrected later`,
  );
  console.info(
    `time and town: ${percent(placed.length, standing.length)}; category: ${percent(sorted.length, standing.length)}`,
  );
  expect(placed.length / standing.length).toBeGreaterThanOrEqual(0.995);
  expect(sorted.length / standing.length).toBeGreaterThanOrEqual(0.98);
});

test.each(samples.map((labels, index) => [index + 1, labels]))(
  'nine in ten of labelled sample %i are read right',
  (number, labels) => {
    const drawn = mails
      .filter(({ opening, raw }) => !opening && !raw.subject.includes('アポ電'))
      .map((mail) => ({ ...mail, lot: sha256(seed + mail.key) }))
      .sort((a, b) => (a.lot < b.lot ? -1 : 1))
      .slice((number - 1) * 200, number * 200)
      .map(({ key, incident, followed }) => ({
        key,
        label: labels[key],
        read: followed?.status ?? incident?.category ?? 'notice',
      }));
    expect(drawn.map(({ key }) => key).sort()).toEqual(Object.keys(labels).sort());

    const wrong = drawn.filter(({ label, read }) => label !== read);
    const incidents = drawn.filter(({ label }) => label !== 'notice');
    console.info(
      `sample ${number}: ${percent(drawn.length - wrong.length, drawn.length)} right;`,
      `incidents missed: ${percent(wrong.filter(({ read }) => read === 'notice').length, incidents.length)}\n`,
      wrong.map(({ key, label, read }) => `${key}: ${label}, read as ${read}`).join('\n'),
    );
    expect(wrong.length).toBeLessThanOrEqual(drawn.length / 10);
  },
);

test('no stored text holds a house number, a telephone number or the advertisement', async () => {
  const texts = (await shown('whole')).map(({ summary, status_note }) => `${summary}\n${status_note}`);
  expect(
    texts.filter((text) => /丁目\d+番|\d番地|0\d+-\d+-\d{4}|https?:|問合せ先|防犯アプリ.*こちら/.test(text)),
  ).toEqual([]);
});

test('overlapping downloads, newest first, give the same incidents as the whole files', async () => {
  const newestFirst = mails.map(({ raw }) => raw).reverse();
  for (let start = 0; start < newestFirst.length; start += 700) {
    const body = [Buffer.from(JSON.stringify(newestFirst.slice(start, start + 800)))];
    await importFile(server.services, { name: 'part', body }, { sourceName: 'parts' });
  }
  const standing = async (source) => (await shown(source)).filter(({ status }) => status !== 'withdrawn');
  expect(await standing('parts')).toEqual(await standing('whole'));
});
