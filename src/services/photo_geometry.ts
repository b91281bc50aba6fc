import { MAX_PHOTO_DIMENSION } from '@domain/photos';

interface Size {
  width: number;
  height: number;
}

export interface PhotoGeometry {
  crop: Size & { originX: number; originY: number };
  outputSize: Size;
}

/** The region of an upright image of `size` to keep, and the size to scale it down to. */
export function computePhotoGeometry(size: Size, isSquare: boolean): PhotoGeometry {
  const shorterSide = Math.min(size.width, size.height);
  const width = isSquare ? shorterSide : size.width;
  const height = isSquare ? shorterSide : size.height;
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((size.width - width) / 2),
      originY: Math.floor((size.height - height) / 2),
      width,
      height,
    },
    outputSize: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  };
}
