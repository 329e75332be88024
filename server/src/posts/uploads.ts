import multipart from '@fastify/multipart';
import { saying } from '@machiakari/core/api/common';
import { postRefusals } from '@machiakari/core/api/post-refusals';
import { POST_LIMITS } from '@machiakari/core/api/posts';
import { z } from 'zod';
import type { Api } from '../http/api';

const limits = {
  files: 1,
  fileSize: POST_LIMITS.photoMegabytes * 1024 ** 2,
  fields: 12,
  fieldSize: 32 * 1024,
};
const MOST_BYTES = limits.fileSize + limits.fields * limits.fieldSize;

/** A form's `photo`. A browser sends an empty part where no file was chosen. */
export const uploadSchema = z
  .custom<Buffer | '' | null>(
    (part) => Buffer.isBuffer(part) || part === '' || part === null,
    saying({ ja: 'ファイルとして送ってください。', en: 'Send it as a file.' }),
  )
  .meta({ type: 'string', format: 'binary' })
  .transform((part) => (part && part.length > 0 ? part : undefined))
  .optional();

/** Lets the scope's routes take multipart forms, as bodies whose files are Buffers. */
export async function acceptUploads(api: Api): Promise<void> {
  api.addHook('preParsing', async ({ headers }) => {
    if (Number(headers['content-length']) > MOST_BYTES) throw postRefusals.photoTooLarge();
  });
  await api.register(multipart, { attachFieldsToBody: 'keyValues', limits });
}
