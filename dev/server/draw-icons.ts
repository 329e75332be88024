import { fileURLToPath } from 'node:url';
import { lanternSvg } from '@machiakari/core/lantern';
import sharp from 'sharp';

const SILHOUETTE = { ink: 'white', glow: 'none' };

// Android crops an adaptive icon to as little as its middle 61%.
const PICTURES = {
  icon: { size: 1024, look: { groundRadius: 0, scale: 0.72 } },
  'adaptive-icon': { size: 1024, look: { scale: 0.52 } },
  'monochrome-icon': { size: 1024, look: { ...SILHOUETTE, scale: 0.52 } },
  'notification-icon': { size: 96, look: SILHOUETTE },
  splash: { size: 1024, look: { scale: 0.8 } },
  favicon: { size: 96, look: { groundRadius: 24, scale: 0.84 } },
};

for (const [name, { size, look }] of Object.entries(PICTURES)) {
  const picture = sharp(Buffer.from(lanternSvg(look)), { density: size }).resize(size);
  // The App Store refuses an icon that has an alpha channel.
  await (name === 'icon' ? picture.removeAlpha() : picture).toFile(
    fileURLToPath(new URL(`../../mobile/assets/images/${name}.png`, import.meta.url)),
  );
}
