import { pointAway } from '@machiakari/core/geo';
import type { GeoJSONSource, Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import type { MapRing } from '@/types/map';

const RINGS = 'rings';
const BEARINGS = Array.from({ length: 73 }, (_, step) => (step % 72) * 5);

function ringShapes(rings: MapRing[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: rings.map(({ fill, stroke, radiusMetres, ...centre }) => {
      const outline = BEARINGS.map((bearing) => pointAway(centre, radiusMetres / 1000, bearing));
      return {
        type: 'Feature',
        properties: { fill, stroke },
        geometry: { type: 'Polygon', coordinates: [outline.map(({ lat, lng }) => [lng, lat])] },
      };
    }),
  };
}

/** The rings over a base map, or by themselves until there is one. */
export function styleWithRings(rings: MapRing[], base?: StyleSpecification): StyleSpecification {
  return {
    ...base,
    version: 8,
    sources: { ...base?.sources, [RINGS]: { type: 'geojson', data: ringShapes(rings) } },
    layers: [
      ...(base?.layers ?? []),
      { id: 'ring-fill', type: 'fill', source: RINGS, paint: { 'fill-color': ['get', 'fill'] } },
      {
        id: 'ring-edge',
        type: 'line',
        source: RINGS,
        paint: { 'line-color': ['get', 'stroke'], 'line-width': 1.5 },
      },
    ],
  };
}

export function drawRings(map: LibreMap, rings: MapRing[]): void {
  map.getSource<GeoJSONSource>(RINGS)?.setData(ringShapes(rings));
}
