import type { WatchAlert } from '@machiakari/core/api/notifications';
import { lanternSvg } from '@machiakari/core/lantern';

const SHOWN_MS = 12_000;
const ICON_SHOWN_MS = 5000;
const ICON = `url("data:image/svg+xml,${encodeURIComponent(lanternSvg({ groundRadius: 24, scale: 0.78 }))}")`;

// These are the system's looks, not the app's, so they do not come from its theme.
const STYLES = `
.tray { position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; max-width: 400px; margin: auto;
  display: grid; gap: 6px; pointer-events: none; }
.tray > div { display: flex; border-radius: 22px; background: light-dark(#f4f4f6, #3a3a3e);
  box-shadow: 0 6px 24px #0005; pointer-events: auto; }
.tray button { min-width: 44px; border: 0; background: none; color: light-dark(#111, #fff);
  font: 14px/1.35 system-ui, sans-serif; cursor: pointer; }
.tray button:first-child { flex: 1; min-height: 62px; padding: 12px 0 12px 60px; text-align: start;
  background: ${ICON} 12px center / 38px no-repeat; }
.tray b { display: block; }
.app-icon { position: fixed; z-index: 9999; bottom: 140px; left: 14px; width: 44px; height: 44px; border-radius: 11px;
  background: ${ICON} center / cover; box-shadow: 0 4px 16px #0005; opacity: 0; pointer-events: none; }
.app-icon b { position: absolute; top: -6px; left: 32px; padding: 0 6px; border-radius: 10px; background: #c62828;
  color: #fff; font: bold 13px/20px system-ui, sans-serif; }`;

function element(tag: string, attributes: Record<string, string>, ...children: (Node | string)[]) {
  const made = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, value);
  made.append(...children);
  return made;
}

/** Draws on the page what a phone shows outside the app: the banners of alerts, and the app's icon with its badge. */
export function pageTray(onTap: (alert: WatchAlert) => void) {
  const banners = new Map<string, HTMLElement>();
  const tray = element('div', { class: 'tray', role: 'log', 'aria-label': 'Alerts' });
  const icon = element('div', { class: 'app-icon', role: 'img', hidden: '' });
  document.body.append(element('style', {}, STYLES), tray, icon);

  return {
    async show(alert: WatchAlert) {
      const open = element('button', {}, element('b', {}, alert.title), alert.body);
      const banner = element('div', {}, open, element('button', { 'aria-label': 'Dismiss' }, '✕'));
      open.addEventListener('click', () => onTap(alert));
      banner.addEventListener('click', () => banner.remove());
      setTimeout(() => banner.remove(), SHOWN_MS);
      banners.get(alert.collapseKey)?.remove();
      banners.set(alert.collapseKey, banner);
      tray.prepend(banner);
    },
    async badge(count: number) {
      // On a phone the icon never lies over the app, so here it shows only when its number changes.
      if (icon.textContent !== String(count)) icon.animate({ opacity: [1, 1] }, ICON_SHOWN_MS);
      icon.hidden = count === 0;
      icon.ariaLabel = `App badge: ${count}`;
      icon.replaceChildren(element('b', {}, String(count)));
    },
    clearAlerts: async () => tray.replaceChildren(),
  };
}
