import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_BUILD } from '../src/web/build-folder';

// The bundle is megabytes: too much to compress again for every visitor.
const names = (await readdir(WEB_BUILD, { recursive: true })).filter((name) =>
  /(\.js|\.css|Icons.*\.ttf)$/.test(name),
);

await Promise.all(
  names.map(async (name) => {
    const path = join(WEB_BUILD, name);
    const bytes = await readFile(path);
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
    await writeFile(
      `${path}.br`,
      await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
  }),
);
