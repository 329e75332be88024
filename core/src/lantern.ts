import { PALETTES } from './colours';

const { brand, onBrand, card } = PALETTES.light;

interface Look {
  ink?: string;
  glow?: string;
  /** Puts the lantern on amber, with corners of this radius out of 100. */
  groundRadius?: number;
  /** The lantern's share of the picture's height. */
  scale?: number;
}

/** The mark, a street lantern. Icons, splash, favicon, pages and the app all draw this one SVG. */
export function lanternSvg({ ink = onBrand, glow = card, groundRadius, scale = 1 }: Look = {}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  ${groundRadius === undefined ? '' : `<rect width="100" height="100" rx="${groundRadius}" fill="${brand}"/>`}
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${ink}" stroke="${ink}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M31 29H69L62 63H38Z" fill="${glow}"/>
    <path d="M26 29L44 14H56L74 29Z M41 64H59L53 71H47Z M50 71V94 M40 96Q42 89 50 88Q58 89 60 96Z"/>
    <circle cx="50" cy="7" r="2.2"/>
    <path d="M50 37C53 42 56.5 45 56.5 50A6.5 6.5 0 0 1 43.5 50C43.5 45 47 42 50 37Z" stroke="none"/>
    <path d="M20 42L11 39.5 M22 53H11 M26 63L18 68 M80 42L89 39.5 M78 53H89 M74 63L82 68" fill="none"/>
  </g>
</svg>`;
}
