import sharp, { type Sharp } from 'sharp';

import { MAX_PHOTO_DIMENSION, MAX_PHOTO_PIXELS } from '../../domain/photos.ts';
import type { PhotoImages } from './photo_storage.ts';

/** Covers a tile of a two-column grid on a phone. */
const THUMBNAIL_DIMENSION = 480;

/** Identified by content. SVG is excluded because it is a document, not a raster image. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

export type PhotoProblem = 'unsupported_format' | 'too_many_pixels' | 'corrupt';

export class InvalidPhotoError extends Error {
  readonly problem: PhotoProblem;

  constructor(problem: PhotoProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}

async function validateHeader(bytes: Buffer): Promise<void> {
  const formatMessage = `file must be an image in one of these formats: ${ACCEPTED_FORMATS.join(', ')}`;
  let metadata;
  try {
    metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw new InvalidPhotoError('unsupported_format', formatMessage, { cause });
  }
  const { format, width, height } = metadata;
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new InvalidPhotoError('unsupported_format', formatMessage);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new InvalidPhotoError(
      'too_many_pixels',
      `file has ${width} x ${height} pixels; the limit is ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
}

function encodeJpeg(image: Sharp, dimension: number, quality: number): Promise<Buffer> {
  return image
    .resize(dimension, dimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

/**
 * Re-encodes untrusted `bytes` as upright JPEGs without metadata.
 * @throws InvalidPhotoError when `bytes` is not a complete image within the limits.
 */
export async function processPhoto(bytes: Buffer): Promise<PhotoImages> {
  await validateHeader(bytes);
  // The default, 'warning', also rejects the harmless format deviations of many phone cameras.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error' });
  try {
    const [full, thumbnail] = await Promise.all([
      encodeJpeg(image.clone(), MAX_PHOTO_DIMENSION, 85),
      encodeJpeg(image.clone(), THUMBNAIL_DIMENSION, 75),
    ]);
    return { full, thumbnail };
  } catch (cause) {
    throw new InvalidPhotoError('corrupt', 'file is a truncated or corrupt image', { cause });
  }
}
