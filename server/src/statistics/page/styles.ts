/** The hour chart's shades: how much amber each has, and how far that amber is deepened, in percent. */
export const SHADES = [
  [24, 0],
  [48, 0],
  [70, 18],
  [87, 55],
  [100, 100],
];

const shadeRules = SHADES.map(
  ([amber, depth], index) =>
    `.shade${index + 1} { background: color-mix(in oklab, color-mix(in oklab, var(--brandText) ${depth}%, var(--brand)) ${amber}%, var(--card)); }`,
);

export const STATISTICS_STYLES = `
body { max-width: 1120px; --hue: var(--brand); }
main ul { margin: 0; padding: 0; list-style: none; }
main b, td, .scale { font-variant-numeric: tabular-nums; white-space: nowrap; }
main i { display: block; print-color-adjust: exact; forced-color-adjust: none; }
summary, .onward { padding: 11px 0; color: var(--brandText); font-size: 0.8125rem; font-weight: bold; cursor: pointer; }
.onward { display: inline-block; min-width: 44px; text-decoration: none; }
.onward::after, .trail a + a::before { content: ""; display: inline-block; width: 6px; height: 6px; margin: 0 0 1px 4px;
  border: solid; border-width: 1.5px 1.5px 0 0; transform: rotate(45deg); }
.onward:hover, a.bar:hover .name { text-decoration: underline; }
main a:active { opacity: 0.65; }
.beside { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; margin: 0; }

.band { margin-bottom: 4px; }
.controls { display: flex; flex-wrap: wrap; align-items: center; column-gap: 24px; }
.controls > :is(.more, .candidates, .notice) { width: 100%; }
.trail { display: flex; flex: 1 1 50%; flex-wrap: wrap; }
.trail a { min-width: 44px; padding: 10px 4px; text-decoration: none; }
.trail a + a::before { margin: 0 12px 2px 0; color: var(--secondaryText); }
.trail [aria-current] { color: var(--text); font-weight: bold; }
.find { display: flex; flex: 1 1 max(40%, 280px); gap: 8px; margin: 0 0 8px; }
.find input { min-width: 0; }
.find button { flex: none; width: auto; min-height: 48px; margin: 0; border-radius: 10px; }
::placeholder { color: var(--secondaryText); }
.candidates { margin-top: 0; padding-block: 2px; }
.candidates a { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 10px; padding: 11px 0; text-decoration: none; }
.candidates a + a, .sources li + li { border-top: 1px solid var(--hairline); }
.segments { display: flex; flex: 1 1 280px; max-width: 400px; margin: 4px 0; border-radius: 22px; background: var(--card); box-shadow: inset 0 0 0 1px var(--hairline); }
.segments a { flex: auto; min-width: 44px; padding: 11px 4px; border-radius: 22px; color: var(--text); font-size: 0.8125rem; text-align: center; text-decoration: none; }
.chips { display: flex; flex-wrap: wrap; gap: 0 6px; }
.chips:empty { display: none; }
/* A chip looks 36 high, and its clear border makes it 44 for a thumb. */
.chips a { padding: 7px 12px; border-block: 4px solid transparent; border-radius: 18px / 22px; background: var(--card) padding-box;
  box-shadow: inset 0 0 0 1px var(--hairline); color: var(--text); font-size: 0.8125rem; text-decoration: none; }
.chips a:hover, .narrowings a { background-color: var(--tint); }
.segments [aria-current=true], .nothing .chips a:first-child { background-color: var(--brand); box-shadow: none; color: var(--onBrand); font-weight: bold; }
.narrowings a::after { content: "×"; margin-left: 8px; font-weight: bold; }
.more .card { display: grid; gap: 20px 32px; margin-top: 0; }
fieldset { display: grid; grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr)); min-width: 0; margin: 0; padding: 0; border: 0; }
legend { padding: 0; font-size: 0.8125rem; font-weight: bold; }
fieldset label { display: flex; align-items: center; gap: 8px; min-height: 44px; margin: 0; font-weight: normal; }
fieldset input { flex: none; width: 20px; height: 20px; margin: 0; }

.total { margin: 6px 0 2px; line-height: 1.3; }
.total strong { font-size: 2.5rem; letter-spacing: -0.02em; }
.headline { margin: 2px 0; font-size: 1.25rem; font-weight: bold; line-height: 1.35; }
.answers, .pair, .row { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; margin: 10px 0; }
:is(.answers, .pair, .row) > .card { margin: 0; }
.card h2 { padding: 0; border: 0; }
.answers h2 { margin: 0 0 4px; color: var(--brandText); font-size: 0.8125rem; }
.answers .secondary { margin: 4px 0 0; line-height: 1.55; }
.card > .onward:last-child, .card > .figures:last-child { margin-bottom: -10px; }
.nothing { padding: 32px 16px; text-align: center; }
.nothing h2 { font-size: 1.25rem; }
.nothing .chips { justify-content: center; }
.fraud { --hue: var(--property); }

.chart { display: flex; flex-direction: column; }
.chart > .secondary { margin: 6px 0 0; line-height: 1.55; }
.figures { margin-top: auto; }
.figures tbody th { font-weight: normal; }
.figures :is(td, th + th) { text-align: end; }
.sideways { overflow-x: auto; }
.sideways :is(th, td) { padding-inline: 3px; white-space: nowrap; }

.bar { display: grid; grid-template-columns: auto minmax(0, 1fr) auto auto; align-content: center; align-items: center; row-gap: 4px;
  min-height: 44px; padding: 6px 0; color: inherit; font-size: 0.875rem; line-height: 1.3; text-decoration: none; }
.bar .tile { display: grid; grid-row: 1 / 3; place-items: center; width: 36px; height: 36px; margin-right: 10px; border-radius: 11px;
  background: color-mix(in srgb, var(--hue) 15%, transparent); color: var(--hue); }
.bar .name { grid-column: 2; }
.bar b { grid-column: 4; margin-left: 8px; }
.track { grid-column: 2 / 5; }
.track, .track i { height: 6px; min-width: 3px; border-radius: 3px; }
.track i { background: var(--hue); }
.track, .shade0 { background: color-mix(in srgb, var(--hairline) 38%, transparent); }
.change { margin-left: 6px; padding: 1px 7px; border: 1px solid var(--hairline); border-radius: 10px; background: var(--inset);
  font-size: 0.75rem; font-weight: normal; white-space: nowrap; }
#subArea { --hue: var(--outline); }
#subArea > .secondary { margin: 0 0 6px; }
#subArea .bars { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(7.25rem, 22%), 1fr)); align-items: end; column-gap: clamp(14px, 3vw, 28px); }
#subArea .bar { font-size: 0.8125rem; }
#subArea a .name { color: var(--brandText); }

.timeline, .week { color: var(--secondaryText); font-size: 0.75rem; line-height: 1.2; }
.timeline { display: flex; flex: 1; gap: 6px; min-height: 150px; margin: 14px 8px 2.4rem 0; }
.scale { display: flex; flex-direction: column; justify-content: space-between; margin: -0.6em 0; text-align: end; }
.columns { display: flex; flex: 1; min-width: 0; }
.timeline .columns { border-bottom: 1px solid var(--outline); background: linear-gradient(var(--hairline) 1px, transparent 0) 0 0 / 100% 50%; }
.columns > div { position: relative; flex: 1; }
.columns > div:hover { background: color-mix(in srgb, var(--hairline) 50%, transparent); }
.columns i { position: absolute; inset: auto 11% 0; max-width: 56px; min-height: 2px; margin: auto; border-radius: 3px 3px 0 0; background: var(--hue); }
.columns .partial { opacity: 0.5; }
.tick { position: absolute; top: 100%; left: 50%; display: grid; padding-top: 7px; transform: translateX(-50%); text-align: center; white-space: nowrap;
  background: linear-gradient(var(--outline) 0 0) top / 1px 5px no-repeat; }
.week { display: grid; grid-template-columns: auto repeat(24, minmax(0, 1fr)); align-items: center; gap: 2px 1px; }
.week > i { height: clamp(15px, 2vw, 20px); border-radius: 2px; }
.week .columns { grid-column: 2 / -1; height: 44px; margin-bottom: 3px; }
.week .day { grid-column: 1; padding-right: 5px; white-space: nowrap; }
.week .hour { grid-column: span 3; }
.key { display: flex; grid-column: 1 / -1; align-items: center; justify-content: end; gap: 3px; margin-top: 6px; }
.key i { width: 14px; height: 12px; border-radius: 3px; }
${shadeRules.join('\n')}

main .items { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 12px 0; margin: 6px 0; font-size: 0.75rem; line-height: 1.35; text-align: center; }
.items :is(span, b) { display: block; }
.share { display: grid; padding: 8px 12px; border-radius: 10px; background: var(--inset); font-size: 0.8125rem; text-decoration: none; }
.sources li { display: grid; grid-template-columns: minmax(0, 1fr) auto; column-gap: 12px; padding: 8px 0; font-size: 0.875rem; line-height: 1.5; }
.sources small { grid-column: 1 / -1; }

@media (min-width: 600px) {
  .answers { grid-template-columns: 1fr 1fr; }
  .row { grid-template-columns: repeat(auto-fit, minmax(250px, 1fr)); }
}
@media (min-width: 820px) {
  .band { padding: 22px 26px; }
  .card { padding: 18px 20px; }
  .candidates { padding-block: 2px; }
  .find { margin-top: 8px; }
  .more .card { grid-template-columns: 1fr 2.4fr; }
  .pair { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .tall-first > :first-child { grid-row: span 2; }
  .tall-first .bars { display: grid; flex: 1; align-items: center; }
  .pair:not(.tall-first) > :last-child:nth-child(odd) { grid-column: 1 / -1; }
  .week { gap: 2px; }
}
@media (min-width: 1000px) { .answers { grid-template-columns: repeat(4, 1fr); } }
@media print { .controls, summary, .onward { display: none; } .card { break-inside: avoid; } }
`;
