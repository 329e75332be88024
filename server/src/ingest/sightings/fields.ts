import { OperatorError } from '../../operator-error';
import { bareHeader, foldHeader } from '../tables/columns';

const SEEN = '(目撃|出没|発見|発生|確認|痕跡|被害|捕獲|事案|した|された|[/等の])';
const SEEN_EN = '(sighting|sighted|seen|event|incident|observation|observed|occurrence|occurred)';

/** The usual headers of each field, best first, as they are once folded and without remarks in brackets. */
const USUAL_NAMES = {
  // No., 番号, 追番 and a GIS's OBJECTID only number the rows.
  id: [
    `(${SEEN}*(情報|通報|管理)?|${SEEN_EN}|report|record|case|global|uu)id|(管理|受付|受理|事案|識別|情報)(番号|no)`,
  ],
  date: [
    `${SEEN}+(年月日時?|日時|日付け?|月日|日)|${SEEN_EN}(date(time)?|at|on)|date(of)?${SEEN_EN}`,
    '年月日時?|日時|日付け?|月日|日にち|期日|date((and|[/&])?time)?|timestamp|when',
    '(通報|受付|受理|報告|認知|情報提供)(年月日|日時|日付?)|reported(at|on|date)|reportdate|datereported',
  ],
  year: [`${SEEN}*年|西暦|year`],
  fiscalYear: [`${SEEN}*年度|fiscalyear`],
  month: [`${SEEN}*月|month`],
  day: ['日|day'],
  time: [
    `${SEEN}*(時刻|時間|時分)|${SEEN_EN}?time|time(of)?${SEEN_EN}`,
    `${SEEN}*(時|時間帯)|(通報|受付)時[刻間]|hour|timeofday`,
  ],
  minute: [`${SEEN}*分|minute`],
  prefecture: [`${SEEN}*(都道府県|県)名?|pref(ecture)?(name)?`],
  municipality: [`${SEEN}*(市区?町村|区市町村|市町|市郡|市|町村|自治体)名?|(municipality|city)(name)?`],
  ward: ['(行政)?区名?|ward'],
  town: [
    `${SEEN}*(大字等?|町字|町丁目?|町)名?|town`,
    `${SEEN}*(地区|地域|字)名?|district|area|neighbou?rhood`,
  ],
  address: [
    `${SEEN}*(場所の?|地点の?)?(住所|所在地|地番)(情報|等)?|address`,
    `${SEEN}*(場所|地点|箇所|位置|地名|地)(名|等|の?詳細)?|${SEEN_EN}?(location|place|locality|site|where)(name)?`,
    `詳細な?(場所|住所)|${SEEN}*場所(及び|と|/)?状況`,
  ],
  lat: [`.*(緯度|北緯)(\\).*|(10|十)進.*)?|(decimal|gps)?lat(itude)?`, '(point|座標)?y(座標)?'],
  lng: [`.*(経度|東経)(\\).*|(10|十)進.*)?|(decimal|gps)?(lng|lon|long|longitude)`, '(point|座標)?x(座標)?'],
  coordinates: ['緯度[,/、]?経度|座標|latl(ng|ong?)|coordinates'],
  title: ['件名|表題|タイトル|title|subject'],
  animal: ['獣種名?|鳥?獣[類名]|(動物|鳥獣|獣)(種|名|の種類)?|種名|species|animal(type)?'],
  kind: [`(情報|${SEEN}*)(種別|区分|種類)|${SEEN_EN}?(type|kind)`],
  description: [
    `${SEEN}*(時の?)?(状況|内容|概要|詳細|様子|説明)等?|目撃時の(クマ|熊)(の.*)?|description|summary|details?|situation`,
    '備考|摘要|特記事項|コメント|メモ|(note|remark|comment)s?',
  ],
  // Only what is listed is ever shown, so a column of names or telephone numbers stays out.
  details: [
    `${SEEN}*(頭数|個体数)|体長|大きさ|推定年齢|単独か親子|目撃した環境|人身被害(の有無)?|((不審者|犯人|行為者)の?)?特徴|その後の対応|対応(状況)?|count|size`,
  ],
};

export type SightingField = keyof typeof USUAL_NAMES;

/** The header, or headers, of the fields that usual names do not find. An empty one says that there is none. */
export type ColumnMapping = Partial<Record<SightingField, string | string[]>>;

/** The positions of each field's columns, best first. */
export type FieldPositions = Record<SightingField, number[]>;

const PATTERNS = Object.entries(USUAL_NAMES).map(
  ([field, names]) => [field as SightingField, names.map((name) => new RegExp(`^(${name})$`))] as const,
);

export function findFields(header: string[], mapping: ColumnMapping): FieldPositions {
  const columns = header.map((cell, position) => ({
    position,
    folded: foldHeader(cell),
    bare: bareHeader(cell),
  }));
  const found = PATTERNS.map(([field, patterns]) => {
    const mapped = mapping[field];
    const matches =
      mapped === undefined
        ? patterns.flatMap((pattern) =>
            columns.filter(({ folded, bare }) => pattern.test(bare) || pattern.test(folded)),
          )
        : [mapped]
            .flat()
            .flatMap((name) => columns.filter(({ folded }) => folded && folded === foldHeader(name)));
    return [field, matches.map(({ position }) => position)];
  });
  return Object.fromEntries(found) as FieldPositions;
}

const PLACE_FIELDS: SightingField[] = ['address', 'town', 'municipality', 'coordinates'];

export function hasDateAndPlace(positions: FieldPositions): boolean {
  const has = (field: SightingField) => positions[field].length > 0;
  const hasPlace = PLACE_FIELDS.some(has) || (has('lat') && has('lng'));
  return hasPlace && (has('date') || (has('month') && has('day')));
}

/** A mistyped mapping would otherwise be ignored without a word. */
export function checkMapping(header: string[], mapping: ColumnMapping): void {
  for (const [field, names] of Object.entries(mapping)) {
    if (!Object.hasOwn(USUAL_NAMES, field))
      throw new OperatorError(
        `"${field}" is not a field. Use one of: ${Object.keys(USUAL_NAMES).join(', ')}.`,
      );
    const absent = [names].flat().find((name) => name && !header.map(foldHeader).includes(foldHeader(name)));
    if (absent)
      throw new OperatorError(`It has no column "${absent}". Its columns are: ${header.join(', ')}.`);
  }
}
