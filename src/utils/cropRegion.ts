import type { CropRegion, SourceImage } from '../device/PhotoLibrary';

type ImageSize = Pick<SourceImage, 'width' | 'height'>;

const ZOOM_STEP = 1.25;
const MAX_ZOOM = 6;

/** As a fraction of the region's size, so that a step looks the same at every zoom level. */
const PAN_STEP = 0.15;

/** Named for what the photo does on screen. The region moves in the opposite direction. */
const ADJUSTMENTS = {
  left: { deltaX: PAN_STEP, deltaY: 0, scale: 1 },
  right: { deltaX: -PAN_STEP, deltaY: 0, scale: 1 },
  up: { deltaX: 0, deltaY: PAN_STEP, scale: 1 },
  down: { deltaX: 0, deltaY: -PAN_STEP, scale: 1 },
  zoomIn: { deltaX: 0, deltaY: 0, scale: 1 / ZOOM_STEP },
  zoomOut: { deltaX: 0, deltaY: 0, scale: ZOOM_STEP },
};

export type CropAdjustment = keyof typeof ADJUSTMENTS;

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

/** Returns the largest square at the centre of the image. */
export function getCenteredRegion({ width, height }: ImageSize): CropRegion {
  const size = Math.min(width, height);
  return { x: Math.floor((width - size) / 2), y: Math.floor((height - size) / 2), size };
}

/** Returns `region` after one step within `image`, or `null` if it is already at the limit. */
export function adjustRegion(
  image: ImageSize,
  region: CropRegion,
  adjustment: CropAdjustment,
): CropRegion | null {
  const { deltaX, deltaY, scale } = ADJUSTMENTS[adjustment];
  const maxSize = Math.min(image.width, image.height);
  const size = clampToInteger(region.size * scale, Math.ceil(maxSize / MAX_ZOOM), maxSize);
  const centerOffset = (region.size - size) / 2;
  const x = clampToInteger(region.x + centerOffset + deltaX * size, 0, image.width - size);
  const y = clampToInteger(region.y + centerOffset + deltaY * size, 0, image.height - size);
  return x === region.x && y === region.y && size === region.size ? null : { x, y, size };
}
