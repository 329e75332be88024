import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { bundlePath, type Bundles } from '../src/places/bundle';
import { areas } from './gazetteer/areas';
import { readings } from './gazetteer/dictionary';
import { borders, land } from './gazetteer/land';
import { postcodes } from './gazetteer/postcodes';
import { railways } from './gazetteer/railways';
import { stations } from './gazetteer/stations';

/** Five decimals of a degree are about a metre. */
const rounded = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(5)) : value;

const bundles: Bundles = { areas, stations, postcodes, readings, outlines: { land, borders, railways } };

for (const name of Object.keys(bundles) as (keyof Bundles)[]) {
  const packed = gzipSync(JSON.stringify(bundles[name], rounded), { level: 9 });
  writeFileSync(bundlePath(name), packed);
  console.log(`${name}: ${Math.round(packed.length / 1024)} KB`);
}
