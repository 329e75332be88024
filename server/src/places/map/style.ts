import type { ThemeName } from '@machiakari/core/colours';
import type { Language } from '@machiakari/core/language';
import { MAP_COLOURS, type MapColours } from '@machiakari/core/map-colours';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, labelLayers, SOURCE } from './style-labels';
import { DEEPEST_ZOOM, FROM_ZOOM } from './tile';

const ATTRIBUTION = [
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">© OpenStreetMap</a>',
  'Geolonia',
  '国土交通省',
  'GeoNames',
].join(' · ');

function groundLayers(colours: MapColours): LayerSpecification[] {
  const from = (layer: string, id = layer) => ({ id, source: SOURCE, 'source-layer': layer });
  const round = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const { townTints } = colours;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colours.land } },
    {
      ...from('towns'),
      type: 'fill',
      paint: {
        'fill-color': ['to-color', ['at', ['%', ['get', 'tint'], townTints.length], ['literal', townTints]]],
        'fill-opacity': byZoom(12, 0.4, 13, 1),
      },
    },
    {
      ...from('limits'),
      type: 'line',
      paint: {
        'line-color': colours.border,
        'line-opacity': 0.7,
        'line-width': byZoom(11, 0.7, 15, 1.4),
        'line-dasharray': [2, 2],
      },
    },
    {
      ...from('borders'),
      type: 'line',
      // Closer in, Natural Earth's line is visibly off.
      maxzoom: FROM_ZOOM.limits,
      layout: round,
      paint: {
        'line-color': colours.border,
        'line-opacity': byZoom(7, 0.7, 10, 0.3),
        'line-width': byZoom(4, 0.5, 7, 1.2, 10, 4),
      },
    },
    { ...from('sea'), type: 'fill', paint: { 'fill-color': colours.sea } },
    {
      ...from('sea', 'shore'),
      type: 'line',
      layout: round,
      paint: { 'line-color': colours.shore, 'line-width': byZoom(4, 0.5, 14, 1.5) },
    },
    {
      ...from('railways'),
      type: 'line',
      layout: round,
      paint: {
        'line-color': colours.railway,
        'line-opacity': byZoom(7, 0.35, 13, 0.8),
        'line-width': byZoom(7, 0.5, 12, 1.1, 14, 2.2, 17, 4),
      },
    },
    {
      ...from('railways', 'railway-dashes'),
      type: 'line',
      minzoom: 14,
      paint: {
        'line-color': colours.station,
        'line-width': byZoom(14, 1, 17, 2.2),
        'line-dasharray': [6, 6],
      },
    },
  ];
}

/** A MapLibre style that needs no glyph server or sprite: the browser draws labels with its own fonts. */
export function mapStyle(tilesUrl: string, theme: ThemeName, language: Language): StyleSpecification {
  const colours = MAP_COLOURS[theme];
  return {
    version: 8,
    name: 'Machiakari',
    sources: {
      [SOURCE]: { type: 'vector', tiles: [tilesUrl], maxzoom: DEEPEST_ZOOM, attribution: ATTRIBUTION },
    },
    layers: [...groundLayers(colours), ...labelLayers(colours, language)],
  };
}
