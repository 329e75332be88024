import { MINUTE_MS } from '@machiakari/core/time';

export const RAIN = '気象警報・注意報（Ｒ０６）（大雨）';
export const LANDSLIDE = '気象警報・注意報（Ｒ０６）（土砂）';
export const WIND = '気象警報・注意報（Ｒ０６）（暴風）';
export const ADVISORIES = '気象警報・注意報（Ｒ０６）（その他注意報）';
export const VPWW53 = '気象特別警報・警報・注意報';
export const VPWW54 = '気象警報・注意報（Ｈ２７）';

const AREAS = {
  新宿区: '1310400',
  渋谷区: '1311300',
  富山市平地: '1620111',
  富山市山間部東: '1620112',
  浜松中区: '2213100',
  浜松西区: '2213300',
  見本村: '1399900',
};

/** Telegrams are timed in minutes from a morning in September. */
export const minute = (minutes) => new Date(Date.parse('2026-09-10T09:00+09:00') + minutes * MINUTE_MS);

const tag = (name, content) => (content ? `<${name}>${content}</${name}>` : '');
const area = (name) => tag('Name', name) + tag('Code', AREAS[name]);

function telegram(type, minutes, body, { status = '通常', infoType = '発表', eventId = '' } = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Report xmlns="http://xml.kishou.go.jp/jmaxml1/">
<Control><Title>${type}</Title><DateTime>${minute(minutes).toISOString()}</DateTime><Status>${status}</Status></Control>
<Head xmlns="http://xml.kishou.go.jp/jmaxml1/informationBasis1/"><Title>見本</Title>
<ReportDateTime>${minute(Math.floor(minutes)).toISOString()}</ReportDateTime>
<EventID>${eventId}</EventID><InfoType>${infoType}</InfoType><Serial/>
<Headline><Text>警戒してください。</Text></Headline></Head>
<Body xmlns:jmx_eb="http://xml.kishou.go.jp/jmaxml1/elementBasis1/">${body}</Body>
</Report>`;
}

/** "name status condition", or a status alone. */
function kind(text) {
  const [name, status, condition] = text.includes(' ') ? text.split(' ') : ['', text];
  return tag('Kind', tag('Name', name) + tag('Status', status) + tag('Condition', condition));
}

/** `kinds` is one or several by area name, or just 新宿区's one. */
export function warning(type, minutes, kinds, head = undefined) {
  const items = Object.entries(typeof kinds === 'string' ? { 新宿区: kinds } : kinds).map(([name, texts]) =>
    tag('Item', [texts].flat().map(kind).join('') + tag('Area', area(name))),
  );
  const region = tag(
    'Item',
    kind('大雪警報 発表') + tag('Area', tag('Name', '東京都') + tag('Code', '130000')),
  );
  const body = `<Warning type="気象警報・注意報（府県予報区等）">${region}</Warning>
<Warning type="気象警報・注意報（市町村等）">${items.join('\n')}</Warning>`;
  return telegram(type, minutes, body, head);
}

export function quake(minutes, intensities, { magnitude = '5.9', ...head } = {}) {
  const cities = Object.entries(intensities).map(([name, felt]) =>
    tag('City', area(name) + tag(felt.length > 2 ? 'Condition' : 'MaxInt', felt)),
  );
  const body = `<Earthquake><OriginTime>${minute(0).toISOString()}</OriginTime>
<Hypocenter><Area><Name>東京湾</Name></Area></Hypocenter><jmx_eb:Magnitude type="Mj">${magnitude}</jmx_eb:Magnitude></Earthquake>
<Intensity><Observation><Pref><Area>${cities.join('')}</Area></Pref></Observation></Intensity>
<Comments><ForecastComment><Text>この地震による津波の心配はありません。</Text></ForecastComment></Comments>`;
  return telegram(
    '震源・震度に関する情報',
    minutes,
    cities.length > 0 ? body : tag('Text', '取り消します。'),
    {
      eventId: '20260910090000',
      ...head,
    },
  );
}

/** Of `[link, minutes]` pairs. */
export function feedOf(entries) {
  const entry = ([link, minutes]) =>
    `<entry><title>気象警報・注意報</title><id>${link}</id><updated>${minute(minutes).toISOString()}</updated>
<link type="application/xml" href="${link}"/><content type="text">東京都新宿区に大雨警報が発表されました。</content></entry>`;
  return `<?xml version="1.0" encoding="utf-8"?><feed xmlns="http://www.w3.org/2005/Atom"><title>随時</title>
<subtitle>JMAXML publishing feed</subtitle><id>feed</id>${entries.map(entry).join('\n')}</feed>`;
}
