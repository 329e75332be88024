import { both, oval } from '../../art/paths';
import type { Part } from '../shape';

const SHOULDER = 'M0 50Q5 50 6.5 45.5L14 47Q20.5 48.5 22.5 54';
const side = (hem: number, width: number) => `L${width} ${hem - 2}Q${width} ${hem} ${width - 2} ${hem}H0`;

/** A body with long sleeves, `width` from the middle at its hem. */
export function longSleeved(hem = 81, width = 16.5): Part {
  return ['main', both(`${SHOULDER}L29.8 75L20.5 78L16.5 64${side(hem, width)}`)];
}

export function shortSleeved(hem = 81, width = 16.5): Part {
  return ['main', both(`${SHOULDER}L26 62.5L16.5 66${side(hem, width)}`)];
}

export function buttons(x: number, ...heights: number[]): Part {
  return ['seam', heights.map((y) => oval(x, y, 0.55)).join('')];
}

export const SLEEVELESS: Part = [
  'main',
  both('M0 54Q6 54 7 45.8L12.5 46.6Q12.5 57 16.5 60V79Q16.5 81 14.5 81H0'),
];
export const CUFFS: Part = ['shade', both('M28.6 71.6L29.8 75L20.5 78L19.5 74.5Z')];
export const WAISTBAND: Part = ['shade', both('M0 77.5H16.5V80Q16.5 82 14.5 82H0')];
export const CREW_NECK: Part = ['shade', both('M0 49.5Q5 49.5 6.5 45.5L9.5 46Q7.5 53 0 53')];
export const COLLAR: Part = ['main', both('M0 50.5L6.5 44.5L10.5 47L6 55Z')];
export const HIGH_COLLAR: Part = ['shade', both('M0 47L9 42.5L11 47.5L0 53.5Z')];
export const LOWERED_HOOD: Part = ['shade', both('M0 50L10 40Q18 40 17 47Q12 54 0 55')];
/** What shows between lapels is left blank, since only the outer garment is known. */
export const OPEN_NECK: Part = ['blank', both('M0 49.5Q5 49.5 6.5 45.5L0 66')];
export const LAPELS: Part = ['shade', both('M6.5 45.3L12 50.5L9 53L11 55.5L0 67Z')];
export const UNKNOWN_TOP: Part = ['unknown', longSleeved()[1]];
