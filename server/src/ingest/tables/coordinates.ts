import type { LatLng } from '@machiakari/core/geo';
import { foldTyping } from '@machiakari/core/text';

const DECIMAL = /^(?:北緯|東経|[ne])?\s*(-?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)[\s,、度°ne]*$/;
const SEXAGESIMAL = /(\d+)\s*[度°]\s*(\d+(?:\.\d+)?)\s*[分'′]\s*(\d+(?:\.\d+)?)?/;

/** Seven decimals are a centimetre. Further ones differ between a workbook and the CSV saved from it. */
function rounded(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export function fromSexagesimal(degrees: number, minutes: number, seconds: number): number {
  return rounded(degrees + minutes / 60 + seconds / 3600);
}

/** 35.6812, "35,6812", "35.6812," or 35度40分52秒. NaN for anything else. */
export function readDegrees(cell: string): number {
  const text = foldTyping(cell);
  const [, degrees, minutes, seconds = 0] = SEXAGESIMAL.exec(text) ?? [];
  if (degrees) return fromSexagesimal(Number(degrees), Number(minutes), Number(seconds));
  return rounded(Number(DECIMAL.exec(text)?.[1]?.replace(',', '.')));
}

/**
 * Undefined for blanks, zeros and words. Surveyors call latitude X and programmers call it Y, but everywhere in
 * Japan it is the smaller of the two.
 */
export function readPoint(first: string, second: string): LatLng | undefined {
  const [a, b] = [readDegrees(first), readDegrees(second)];
  return a && b ? { lat: Math.min(a, b), lng: Math.max(a, b) } : undefined;
}
