import { defineWords } from './define';

export const placeWords = defineWords(
  {
    placeholder: '住所・駅・学校・郵便番号',
    clear: '場所を消す',
    noneFound: '該当する場所がありません。市区町村名や駅名でお試しください。',
    useMyLocation: '現在地を使う',
    pickerMap: '場所を選ぶ地図',
    chosenPoint: '選んだ地点',
    tapToPlace: '地図をタップしてピンを置きます',
    dragToMove: 'タップかドラッグでピンを動かせます',
    explaining: {
      title: '現在地を使いますか？',
      body: '位置情報は、このボタンを押したときに一度だけ、周辺を表示するために使います。移動を追跡することはありません。',
    },
    proceed: '続ける',
    notNow: '今はしない',
    denied: {
      title: '位置情報がオフになっています',
      body: '現在地を表示するには、設定で「まちあかり」に位置情報の利用を許可してください。場所の名前で検索することもできます。',
    },
    deniedInBrowser:
      '現在地を表示するには、ブラウザのサイト設定で位置情報の利用を許可してください。場所の名前で検索することもできます。',
    failed: {
      title: '現在地がわかりませんでした',
      body: '端末の位置情報サービスがオンになっているか確かめて、もう一度お試しください。',
    },
    abroad: {
      title: '現在地は日本国外のようです',
      body: '「まちあかり」は日本国内の情報をお届けしています。気になる場所を名前で検索してください。',
    },
  },
  {
    placeholder: 'Town, station, school',
    clear: 'Clear the place',
    noneFound: 'No such place was found. Try the name of a city or a station.',
    useMyLocation: 'Use my location',
    pickerMap: 'Map for choosing a point',
    chosenPoint: 'Chosen point',
    tapToPlace: 'Tap the map to place the pin.',
    dragToMove: 'Tap the map or drag the pin to move it.',
    explaining: {
      title: 'Use your location?',
      body: 'Machiakari reads it once, when you press this button, to show what is around you. It never follows where you go.',
    },
    proceed: 'Continue',
    notNow: 'Not now',
    denied: {
      title: 'Location is turned off',
      body: 'To see where you are, allow Machiakari to use your location in Settings. You can also search for a place by name.',
    },
    deniedInBrowser:
      "To see where you are, allow location for this site in your browser's settings. You can also search for a place by name.",
    failed: {
      title: 'Your location could not be found',
      body: 'Check that location services are on for this device, then try again.',
    },
    abroad: {
      title: 'You seem to be outside Japan',
      body: 'Machiakari has reports from Japan only. Search for the place that you care about by name.',
    },
  },
);
