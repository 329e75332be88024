/** The Metropolitan Police's stations that serve each municipality, leaving out a few blocks across a border. */
const STATIONS_BY_MUNICIPALITY = {
  13101: '麹町 丸の内 神田 万世橋',
  13102: '中央 久松 築地 月島',
  13103: '愛宕 三田 高輪 麻布 赤坂',
  13104: '牛込 新宿 戸塚 四谷',
  13105: '富坂 大塚 本富士 駒込',
  13106: '上野 下谷 浅草 蔵前',
  13107: '本所 向島',
  13108: '深川 城東 東京湾岸',
  13109: '品川 大井 大崎 荏原',
  13110: '目黒 碑文谷',
  13111: '大森 田園調布 蒲田 池上 東京空港',
  13112: '世田谷 北沢 玉川 成城',
  13113: '渋谷 原宿 代々木',
  13114: '中野 野方',
  13115: '杉並 高井戸 荻窪',
  13116: '巣鴨 池袋 目白',
  13117: '滝野川 王子 赤羽',
  13118: '尾久 南千住 荒川',
  13119: '板橋 志村 高島平',
  13120: '練馬 光が丘 石神井',
  13121: '千住 西新井 竹の塚 綾瀬',
  13122: '亀有 葛飾',
  13123: '小松川 葛西 小岩',
  13201: '八王子 高尾 南大沢',
  13202: '立川',
  13203: '武蔵野',
  13204: '三鷹',
  13205: '青梅',
  13206: '府中',
  13207: '昭島',
  13208: '調布',
  13209: '町田 南大沢',
  13210: '小金井',
  13211: '小平',
  13212: '日野',
  13213: '東村山',
  13214: '小金井',
  13215: '立川',
  13218: '福生',
  13219: '調布',
  13220: '東大和',
  13221: '東村山',
  13222: '田無',
  13223: '東大和',
  13224: '多摩中央',
  13225: '多摩中央',
  13227: '福生',
  13228: '五日市 福生',
  13229: '田無',
  13303: '福生',
  13305: '五日市',
  13307: '五日市',
  13308: '青梅',
  13361: '大島',
  13362: '大島',
  13363: '新島',
  13364: '新島',
  13381: '三宅島',
  13382: '三宅島',
  13401: '八丈島',
  13402: '八丈島',
  13421: '小笠原',
};

const SERVED = new Map<string, string[]>();
for (const [code, stations] of Object.entries(STATIONS_BY_MUNICIPALITY)) {
  for (const station of stations.split(' ')) {
    SERVED.set(`${station}警察署`, [...(SERVED.get(`${station}警察署`) ?? []), code]);
  }
}

/** The codes of the municipalities that a sender serves. Empty for a department of the headquarters. */
export function municipalitiesServedBy(sender: string): string[] {
  return SERVED.get(sender) ?? [];
}
