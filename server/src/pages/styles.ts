import { FAMILY_HUES, PALETTES, type ThemeName } from '@machiakari/core/colours';
import { lanternSvg } from '@machiakari/core/lantern';
import { BROWSER_FONTS } from '@machiakari/core/typeface';

export const MARK = `data:image/svg+xml,${encodeURIComponent(lanternSvg({ groundRadius: 24, scale: 0.78 }))}`;

/** The app's colours as variables, such as `--secondaryText`, and each category family's hue, such as `--people`. */
function colours(theme: ThemeName): string {
  const variables = Object.entries({ ...PALETTES[theme], ...FAMILY_HUES[theme] });
  return `color-scheme: ${theme}; ${variables.map(([name, colour]) => `--${name}: ${colour};`).join(' ')}`;
}

const THEMES = `
:root { ${colours('light')} }
:root[data-theme=dark] { ${colours('dark')} }
@media (prefers-color-scheme: dark) { :root:not([data-theme=light]) { ${colours('dark')} } }
`;

/** For what the web version's page shows until its script has arrived. */
export const OPENING_STYLES = `${THEMES}
#opening { flex: 1; background: var(--page) url("${MARK}") center / 88px no-repeat; }
`;

export const PAGE_STYLES = `${THEMES}
* { box-sizing: border-box; }
body { max-width: 720px; margin: 0 auto; padding: 4px 16px 24px; background: var(--page); color: var(--text);
  font: 0.9375rem/1.7 ${BROWSER_FONTS}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
a { color: var(--brandText); }
:focus-visible { outline: 2px solid var(--brandText); outline-offset: 2px; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.3; }
h2 { margin: 28px 0 10px; padding-left: 8px; border-left: 3px solid var(--brand); font-size: 1rem; line-height: 1.25; }
h3 { margin: 16px 0 6px; font-size: 0.9375rem; }
p, ul, ol { margin: 8px 0; }
ul, ol { padding-left: 22px; }
small, .secondary { color: var(--secondaryText); font-size: 0.8125rem; }

body > header, body > footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 18px; }
body > header { justify-content: space-between; }
body > footer { margin-top: 28px; border-top: 1px solid var(--hairline); font-size: 0.8125rem; }
body > header a, body > footer a { display: flex; align-items: center; gap: 8px; min-height: 44px; }
.brand { color: var(--text); font-weight: bold; text-decoration: none; }
.band { margin-bottom: 14px; padding: 16px 20px; border-radius: 26px; background: var(--tint); }
.band p { margin: 2px 0 0; }

.card { margin: 10px 0; padding: 14px; border: 1px solid var(--hairline); border-radius: 16px; background: var(--card); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.notice { margin: 10px 0; padding: 10px 14px; border-radius: 14px; background: var(--tint); font-size: 0.8125rem; }
.notice.warning { background: var(--warningTint); }

label { display: block; margin: 10px 0 4px; font-size: 0.8125rem; font-weight: bold; }
input:not([type=checkbox], [type=radio]), select { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--outline);
  border-radius: 10px; background: var(--card); color: inherit; font: inherit; font-size: 1rem; font-weight: normal; }
input { accent-color: var(--brandText); }
button, .button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 50px; margin-top: 12px;
  padding: 8px 18px; border: 0; border-radius: 14px; background: var(--brand); color: var(--onBrand); font: inherit;
  font-weight: bold; text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: 0.65; }
button.destructive { border: 1px solid; background: var(--card); color: var(--destructive); }

table { width: 100%; border-collapse: collapse; font-size: 0.8125rem; }
th, td { padding: 6px 8px; border-top: 1px solid var(--hairline); text-align: start; vertical-align: top; }
thead th { border-top: 0; }
`;
