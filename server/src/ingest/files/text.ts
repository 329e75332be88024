import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { bytesAt, chunksOf, type OpenFile } from './open-file';

/** A decoded file, in which every line ends in LF. */
export interface TextFile {
  name: string;
  /** Enough of the start and the end to tell what the file is. */
  head: string;
  tail: string;
  chunks(): AsyncGenerator<string>;
}

const JAPANESE_ENCODINGS = ['UTF-8', 'Shift_JIS', 'EUC-JP', 'UTF-16LE', 'UTF-16BE'];
const HEAD_BYTES = 64 * 1024;
const TAIL_BYTES = 2048;

export async function decodeFile(file: OpenFile, signal?: AbortSignal): Promise<TextFile> {
  const start = await bytesAt(file, 0, HEAD_BYTES);
  const end = await bytesAt(file, Math.max(0, file.size - TAIL_BYTES), TAIL_BYTES);
  const encoding = analyse(start).find(({ name }) => JAPANESE_ENCODINGS.includes(name))?.name ?? 'UTF-8';

  return {
    name: file.name,
    head: tidy(iconv.decode(start, encoding)),
    tail: tidy(iconv.decode(end, encoding)),
    async *chunks() {
      const decoder = iconv.getDecoder(encoding);
      let afterReturn = false;
      for await (const chunk of chunksOf(file)) {
        signal?.throwIfAborted();
        const text = decoder.write(chunk);
        yield tidy(afterReturn && text.startsWith('\n') ? text.slice(1) : text);
        afterReturn = text.endsWith('\r');
      }
      yield tidy(decoder.end() ?? '');
    },
  };
}

/** Old exports pad with NUL and end in Ctrl-Z, and joined files keep their byte-order marks. */
function tidy(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[\0\x1a\ufeff]/g, '');
}
