import type { ThemeName } from './colours';

const light = {
  land: '#F3EEDC',
  /** Tell neighbouring towns apart. */
  townTints: ['#F3EEDC', '#EEE7D0', '#F6F2E4', '#F2E8D2', '#ECEAD4'],
  sea: '#C3D8D8',
  shore: '#AFC8C9',
  border: '#B5A788',
  railway: '#A39B85',
  station: '#FBF8EE',
  stationRing: '#55666B',
  stationText: '#35505A',
  areaText: '#4A4537',
  townText: '#6B6552',
  schoolText: '#4F6B48',
};

export type MapColours = typeof light;

const dark: MapColours = {
  land: '#24241F',
  townTints: ['#24241F', '#282822', '#21211D', '#292720', '#252721'],
  sea: '#0E171B',
  shore: '#2C3E45',
  border: '#66604E',
  railway: '#6A6655',
  station: '#24241F',
  stationRing: '#A3B8BE',
  stationText: '#B4CCD3',
  areaText: '#D5D0BD',
  townText: '#A09B88',
  schoolText: '#93B08A',
};

/** The browser's base map. It is kept quiet, so that only pins carry strong colour. */
export const MAP_COLOURS: Record<ThemeName, MapColours> = { light, dark };
