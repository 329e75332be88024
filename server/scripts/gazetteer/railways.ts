import { haversineKm } from '@machiakari/core/geo';
import type { Position } from 'geojson';
import { JUNCTIONS } from './corrections';
import { lines, type Stop } from './train-data';

/** Track between two stations of one line. */
interface Link {
  from: Stop;
  to: Stop;
  km: number;
  line: Stop[];
}

/** Stations that are not listed together are joined only if they are this many times closer than two that are. */
const UNLISTED_PENALTY = 2.5;
const LOOP_GAP_KM = 2.2;
/** A link is an express passing stations by if other track makes the same trip with no more than this detour. */
const EXPRESS = { leastKm: 2.5, detour: 1.35 };
/** Services that run on other lines' track. */
const THROUGH_SERVICES = /成田エクスプレス|湘南新宿ライン|上野東京ライン/;
const CURVE_STEPS = 8;

/**
 * A line lists its branches one after another, so following the list would cut across country from the end of one
 * to the start of the next. The shortest tree through its stations does not.
 */
function linksOf(line: Stop[]): Link[] {
  const candidates = line
    .flatMap((from, index) =>
      line.slice(index + 1).map((to, between) => {
        const km = haversineKm(from, to);
        const isListed = between === 0 || (between === line.length - 2 && line.length > 15);
        const isNext = between === 0 || JUNCTIONS.get(to.name) === from.name;
        return { from, to, km, line, isListed, cost: isNext ? km : km * UNLISTED_PENALTY };
      }),
    )
    .sort((a, b) => a.cost - b.cost);
  const trees = new Map(line.map((stop) => [stop, stop]));
  return candidates.filter(({ from, to, km, isListed }) => {
    const [kept = from, merged] = [trees.get(from), trees.get(to)];
    for (const [stop, tree] of trees) if (tree === merged) trees.set(stop, kept);
    return kept !== merged || (isListed && km > 0 && km < LOOP_GAP_KM);
  });
}

const links = lines.filter(({ name }) => !THROUGH_SERVICES.test(name)).flatMap(({ stops }) => linksOf(stops));
const laid = new Map<Stop, Stop[]>();

function reaches(from: Stop, to: Stop, km: number, spare = new Map<Stop, number>()): boolean {
  if (haversineKm(from, to) > km || km <= (spare.get(from) ?? -1)) return false;
  spare.set(from, km);
  return (
    from === to ||
    (laid.get(from) ?? []).some((next) => reaches(next, to, km - haversineKm(from, next), spare))
  );
}

function lay({ from, to, km }: Link): boolean {
  if (reaches(from, to, km * (km > EXPRESS.leastKm ? EXPRESS.detour : 1.05))) return false;
  laid.set(from, [...(laid.get(from) ?? []), to]);
  laid.set(to, [...(laid.get(to) ?? []), from]);
  return true;
}

/** The direction in which a line leaves a station for the next, given where it came from, at the link's length. */
function heading(line: Stop[], stop: Stop, next: Stop): [lng: number, lat: number] {
  const unit = (a: Stop, b: Stop) =>
    [b.lng - a.lng, b.lat - a.lat].map((degrees) => degrees / haversineKm(a, b));
  const straightness = (other: Stop) =>
    haversineKm(other, next) / (haversineKm(other, stop) + haversineKm(stop, next));
  const [previous] = links
    .filter((link) => link.line === line && (link.from === stop || link.to === stop))
    .map(({ from, to }) => (from === stop ? to : from))
    .filter((other) => other !== next)
    .sort((a, b) => straightness(b) - straightness(a));
  const [outX = 0, outY = 0] = unit(stop, next);
  const [inX = outX, inY = outY] = previous ? unit(previous, stop) : [];
  const half = haversineKm(stop, next) / 2;
  return [(inX + outX) * half, (inY + outY) * half];
}

/** Only the stations' points are known, so the track between them is a gentle curve (a cubic Hermite spline). */
function curve({ from, to, line }: Link): Position[] {
  const [leaving, returning] = [heading(line, from, to), heading(line, to, from)];
  return Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const t = step / CURVE_STEPS;
    const [along, out, back] = [t * t * (3 - 2 * t), t * (1 - t) ** 2, t * t * (1 - t)];
    return [
      from.lng + (to.lng - from.lng) * along + leaving[0] * out + returning[0] * back,
      from.lat + (to.lat - from.lat) * along + leaving[1] * out + returning[1] * back,
    ];
  });
}

export const railways = links
  .filter(({ km }) => km > 0)
  .toSorted((a, b) => a.km - b.km)
  .filter(lay)
  .map(curve);
