import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Playwright's launch options for the machine's own Chromium. */
export function chromiumLaunch(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its program.');
  // MapLibre needs WebGL, which a machine without a graphics card has only in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
