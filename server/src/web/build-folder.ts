import { fileURLToPath } from 'node:url';

/** Where `npm run build` puts the web version. */
export const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
