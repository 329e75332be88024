import { pipeline } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import iconv from 'iconv-lite';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { errorCode, OperatorError } from '../../operator-error';
import { FILE_LIMITS, tooLarge } from './limits';
import { bytesAt, chunksOf, spool, type OpenFile } from './open-file';

interface Content {
  file: OpenFile;
  isWorkbook: boolean;
}

interface Unpacking {
  /** How many more bytes may come out. */
  room: number;
  signal?: AbortSignal;
}

/** Publishers zip manuals and shapefiles beside their data, and macOS adds hidden files of its own. */
const DATA_ENTRY = /(^|\/)[^./][^/]*\.(csv|tsv|txt|xlsx?|(geo|nd)?jsonl?|xml|rss|atom|gz|zip)$/i;
const UTF8_NAME_FLAG = 0x800;

/** The plain files and workbooks within a file. Packing is told by the first bytes, since names mislead. */
export function unpack(file: OpenFile, signal?: AbortSignal): AsyncGenerator<Content> {
  return contentsOf(file, { room: FILE_LIMITS.unpackedBytes, signal }, 0);
}

async function* contentsOf(file: OpenFile, unpacking: Unpacking, depth: number): AsyncGenerator<Content> {
  async function* inner(name: string, body: AsyncIterable<Buffer>) {
    if (depth === FILE_LIMITS.packingDepth)
      throw new OperatorError(`${name} is packed more than ${depth} times over: unpack it first.`);
    const content = await spool(name, body, unpacking.room, unpacking.signal);
    unpacking.room -= content.size;
    try {
      yield* contentsOf(content, unpacking, depth + 1);
    } finally {
      await content.handle.close();
    }
  }

  const magic = (await bytesAt(file, 0, 4)).toString('hex');
  const isGzip = magic.startsWith('1f8b');
  if (!isGzip && !/^504b0(304|506)/.test(magic)) return yield { file, isWorkbook: false };
  try {
    if (isGzip) return yield* inner(file.name, gunzip(file));

    const zip = await yauzl.fromFdPromise(file.handle.fd, { decodeStrings: false, autoClose: false });
    const entries = await listEntries(zip, file.name);
    if (entries.some(({ path }) => path === 'xl/workbook.xml')) {
      await checkWorkbookSize(zip, entries, file.name);
      return yield { file, isWorkbook: true };
    }
    const data = entries.filter(({ path, entry }) => DATA_ENTRY.test(path) && entry.uncompressedSize > 0);
    if (data.length === 0) throw new OperatorError(`${file.name} holds no table, JSON or XML file.`);
    if (declaredSize(data) > unpacking.room)
      throw tooLarge(`The content of ${file.name}`, FILE_LIMITS.unpackedBytes);
    for (const { path, entry } of data) yield* inner(`${file.name} (${path})`, unzip(zip, entry));
  } catch (error) {
    // zlib's codes begin with Z_ and yauzl gives none. Any other, such as a full disk, is not the file's fault.
    const isDamage = errorCode(error)?.startsWith('Z_') ?? true;
    if (error instanceof OperatorError || unpacking.signal?.aborted || !isDamage) throw error;
    throw new OperatorError(
      `${file.name} is cut off or damaged, and cannot be unpacked: download it again.`,
      {
        cause: error,
      },
    );
  }
}

// Generators, so that no stream starts, and fails, before someone is reading it.
async function* gunzip(file: OpenFile): AsyncGenerator<Buffer> {
  yield* pipeline(chunksOf(file), createGunzip({ chunkSize: 2 ** 20 }), () => {});
}

async function* unzip(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  yield* await zip.openReadStreamPromise(entry);
}

type Listing = { path: string; entry: Entry }[];

async function listEntries(zip: ZipFile, name: string): Promise<Listing> {
  if (zip.entryCount > FILE_LIMITS.zipEntries)
    throw new OperatorError(
      `${name} holds more than the limit of ${FILE_LIMITS.zipEntries} files: split it.`,
    );
  const entries: Listing = [];
  for await (const entry of zip.eachEntry()) {
    const encoding = entry.generalPurposeBitFlag & UTF8_NAME_FLAG ? 'utf8' : 'cp932';
    entries.push({ path: iconv.decode(entry.fileNameRaw, encoding), entry });
  }
  return entries;
}

function declaredSize(entries: Listing): number {
  return entries.reduce((sum, { entry }) => sum + entry.uncompressedSize, 0);
}

/** The workbook library unpacks without a limit. yauzl fails on an entry that outgrows its declared size. */
async function checkWorkbookSize(zip: ZipFile, entries: Listing, name: string): Promise<void> {
  if (declaredSize(entries) > FILE_LIMITS.workbookBytes)
    throw tooLarge(`The content of ${name}`, FILE_LIMITS.workbookBytes, 'save the workbook as CSV');
  for (const { entry } of entries) await finished((await zip.openReadStreamPromise(entry)).resume());
}
