import { postRefusals } from '@machiakari/core/api/post-refusals';
import { POST_LIMITS } from '@machiakari/core/api/posts';
import { LIMITS } from '@machiakari/core/limits';
import sharp from 'sharp';

const FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIDE_PX = 192;

function refuseUnreadable(): never {
  throw postRefusals.notAPhoto();
}

/** A new JPEG made from the upload's pixels alone: upright, no larger than the limit, and without any metadata. */
export async function redraw(upload: Buffer): Promise<Buffer> {
  // Some cameras write files that draw a warning from the decoder and are whole all the same.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > POST_LIMITS.photoMegapixels * 1e6) throw postRefusals.photoTooLarge();
  return image
    .autoOrient()
    .resize(LIMITS.photoSidePx, LIMITS.photoSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
}

export function thumbnailOf(photo: Buffer): Promise<Buffer> {
  return sharp(photo).resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX).toBuffer();
}
