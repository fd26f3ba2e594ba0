import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE, Refusal, type FoundProblem } from '@algebra-photo-solver/api';
import sharp, { type Metadata, type Region } from 'sharp';
import { Turns, type Caller } from '../support/turns';

export type Box = FoundProblem['box'];

/** An upload can be no bigger than a phone's usual photo; a file on the operator's own disk can. */
const MAX_UPLOAD_PIXELS = 17_000_000;
const MAX_FILE_PIXELS = 250_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];
const QUALITIES = [90, 75, 55, 35];
const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

/** Decoding runs on the four threads that Node also reads files with, and must leave some for the web app. */
const decoding = new Turns(2);

// The cache would keep students' photos in memory after their replies.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });

function notAPicture(): Refusal {
  return new Refusal('bad_image', 'The image is not a JPEG, PNG or WebP picture.');
}

function damaged(): Refusal {
  return new Refusal('bad_image', 'The picture is damaged or cut short.');
}

function isFitToSend(bytes: Buffer, { format, width, height, exif, xmp, iptc, space }: Metadata): boolean {
  const hasTags = exif !== undefined || xmp !== undefined || iptc !== undefined;
  const isSmall = Math.max(width, height) <= MAX_IMAGE_SIDE && bytes.length <= MAX_IMAGE_BYTES;
  return (
    format === 'jpeg' && space !== 'cmyk' && isSmall && !hasTags && bytes.subarray(-2).equals(END_OF_JPEG)
  );
}

function regionOf({ x, y, width, height }: Box, size: Metadata['autoOrient']): Region {
  const [left, top] = [Math.floor(x * size.width), Math.floor(y * size.height)];
  return {
    left,
    top,
    width: Math.min(Math.ceil(width * size.width), size.width - left),
    height: Math.min(Math.ceil(height * size.height), size.height - top),
  };
}

async function reencoded(bytes: Buffer, region?: Region): Promise<Buffer> {
  const whole = sharp(bytes, { failOn: 'error', autoOrient: true });
  const upright = (region ? whole.extract(region) : whole)
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    const jpeg = await upright
      .jpeg({ quality })
      .toBuffer()
      .catch(() => {
        throw damaged();
      });
    if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
  }
  throw new Refusal('too_large', 'The picture is over 1 MB even when compressed.');
}

/** An upright JPEG within the app's limits, with no location or other tags to pass on to a provider. */
async function prepared(bytes: Buffer, maxPixels: number, caller: Caller, box?: Box): Promise<Buffer> {
  if (bytes.length === 0) throw notAPicture();
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (metadata === null || !FORMATS.includes(metadata.format)) throw notAPicture();
  const { width, height } = metadata;
  if (width * height > maxPixels) {
    throw new Refusal(
      'too_large',
      `The picture has ${width}×${height} pixels; the limit is ${maxPixels / 1e6} million.`,
    );
  }
  if (box !== undefined) return reencoded(bytes, regionOf(box, metadata.autoOrient));
  return isFitToSend(bytes, metadata) ? bytes : decoding.take(caller, () => reencoded(bytes));
}

export function photoFromUpload({ buffer, byteOffset, length }: Uint8Array, caller: Caller): Promise<Buffer> {
  return prepared(Buffer.from(buffer, byteOffset, length), MAX_UPLOAD_PIXELS, caller);
}

/** The whole picture, or the part of it in `box`. */
export function photoFromFile(bytes: Buffer, box?: Box): Promise<Buffer> {
  return prepared(bytes, MAX_FILE_PIXELS, {}, box);
}

/** A photo that is fit to send has only had its header read, so damage further in shows when it is decoded. */
export async function refuseIfDamaged(photo: Buffer): Promise<void> {
  await sharp(photo)
    .raw()
    .toBuffer()
    .catch(() => Promise.reject(damaged()));
}
