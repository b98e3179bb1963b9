import type { PhotoSize } from '@andante/contract/photos';
import sharp from 'sharp';
import { Refusal } from '../errors';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const LONGEST_SIDES: Record<PhotoSize, number> = { small: 640, large: 2048 };

const unreadable = () =>
  new Refusal(
    400,
    'unreadable_photo',
    'We couldn’t read this photo. Send a JPEG, PNG or WebP image.',
  );

// sharp writes no metadata unless asked, so the orientation is applied first.
const redraw = (bytes: Buffer, size: PhotoSize) =>
  sharp(bytes)
    .rotate()
    .resize(LONGEST_SIDES[size], LONGEST_SIDES[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    // Optimizing takes a second pass over the pixels, to save about 3% of the bytes.
    .jpeg({ optimizeCoding: false })
    .toBuffer();

const redrawChecked = async (bytes: Buffer) => {
  const { format, width, height } = await sharp(bytes).metadata();
  if (!FORMATS.includes(format)) {
    throw unreadable();
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal(
      413,
      'too_large',
      `Send a photo of ${MAX_MEGAPIXELS} megapixels or fewer.`,
    );
  }

  const [large, small] = await Promise.all([
    redraw(bytes, 'large'),
    redraw(bytes, 'small'),
  ]);
  return { large, small };
};

/** Judges an upload by its bytes, and redraws it so that nothing but its pixels is kept. */
export const cleanPhoto = (bytes: Buffer): Promise<Record<PhotoSize, Buffer>> =>
  redrawChecked(bytes).catch(error => {
    throw error instanceof Refusal ? error : unreadable();
  });
