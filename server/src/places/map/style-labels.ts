import type { Language } from '@machiakari/core/language';
import type { MapColours } from '@machiakari/core/map-colours';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { LabelKind } from './labels';
import { HUB_LINES } from './tile';

export const SOURCE = 'base';

const FONTS = ['Hiragino Sans', 'Noto Sans CJK JP', 'Meiryo'];
/** MapLibre takes the weight from the first name in the list, whether or not there is such a font. */
const BOLD_FONTS = ['Hiragino Sans Bold', ...FONTS];
const BLOCKS_FROM_ZOOM = 14;
/** A rank is minus a station's lines, or minus a city's population. */
const IS_HUB: ExpressionSpecification = ['<=', ['get', 'rank'], -HUB_LINES];
const IS_LARGE_CITY: ExpressionSpecification = ['<=', ['get', 'rank'], -500_000];

/** A value that changes smoothly: zoom, value, zoom, value… */
export function byZoom(...stops: number[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;
}

function pointsOf(kind: LabelKind, id: string, also: ExpressionSpecification | true = true) {
  const filter: ExpressionSpecification = ['all', ['==', ['get', 'kind'], kind], also];
  return { id, source: SOURCE, 'source-layer': 'labels', filter };
}

/** Later layers win where labels collide. */
export function labelLayers(colours: MapColours, language: Language): LayerSpecification[] {
  const text = (colour: string, layout: SymbolLayerSpecification['layout']) =>
    ({
      type: 'symbol',
      layout: {
        'text-field': ['get', language],
        'text-font': FONTS,
        'text-size': 12,
        'text-max-width': 9,
        'text-padding': 6,
        'symbol-sort-key': ['get', 'rank'],
        ...layout,
      },
      paint: { 'text-color': colour, 'text-halo-color': colours.land, 'text-halo-width': 1.4 },
    }) satisfies Partial<SymbolLayerSpecification>;
  const besideDot: SymbolLayerSpecification['layout'] = {
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.65,
  };
  const station = { ...besideDot, 'text-size': byZoom(12, 12, 16, 15) };

  return [
    {
      ...pointsOf('school', 'school-dots'),
      type: 'circle',
      minzoom: BLOCKS_FROM_ZOOM,
      paint: { 'circle-color': colours.schoolText, 'circle-radius': 2.5 },
    },
    {
      ...pointsOf('station', 'station-dots'),
      type: 'circle',
      paint: {
        'circle-color': colours.station,
        'circle-radius': byZoom(10, 1.8, 15, 4),
        'circle-stroke-color': colours.stationRing,
        'circle-stroke-width': byZoom(10, 1, 15, 2),
      },
    },
    { ...pointsOf('school', 'schools'), ...text(colours.schoolText, besideDot), minzoom: BLOCKS_FROM_ZOOM },
    { ...pointsOf('block', 'blocks'), ...text(colours.townText, {}), minzoom: BLOCKS_FROM_ZOOM },
    {
      ...pointsOf('town', 'town-names', [
        'any',
        ['<', ['zoom'], BLOCKS_FROM_ZOOM],
        ['==', ['get', 'rank'], 0],
      ]),
      ...text(colours.townText, { 'text-padding': byZoom(12, 22, 14, 8) }),
    },
    {
      ...pointsOf('station', 'stations', ['!', IS_HUB]),
      ...text(colours.stationText, { ...station, 'text-padding': byZoom(12, 16, 14, 4) }),
    },
    {
      ...pointsOf('municipality', 'municipalities'),
      ...text(colours.areaText, {
        'text-font': ['case', IS_LARGE_CITY, ['literal', BOLD_FONTS], ['literal', FONTS]],
        'text-size': byZoom(8, 12, 12, 16),
        'text-padding': byZoom(8, 20, 10, 6),
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': byZoom(8, 0, 10, 1.2),
      }),
      maxzoom: BLOCKS_FROM_ZOOM,
    },
    {
      ...pointsOf('station', 'hubs', IS_HUB),
      ...text(colours.stationText, { ...station, 'text-font': BOLD_FONTS }),
    },
    {
      ...pointsOf('prefecture', 'prefectures'),
      ...text(colours.areaText, { 'text-font': BOLD_FONTS, 'text-size': byZoom(4, 12, 8, 15) }),
      // From farther out the counts cover the land, and only scraps of these names would show.
      minzoom: 4.5,
      maxzoom: 8,
    },
  ];
}
