import {
  createStars,
  moveStars,
  NOISE,
  renderFrame,
  SKY_LEVEL,
  WIDTH,
} from './star-frames.ts';

type LightOptions = Parameters<typeof renderFrame>[0] & {
  rotationDeg?: number;
};

const DITHER_PX = 3;
const SKY_MASK = Array.from(
  renderFrame({ noise: 0 }).pixels,
  (value) => value < SKY_LEVEL + NOISE / 100,
);

/** Dithered frames; the first has the geometry of `createStars()`. */
export function renderLights(
  length: number,
  getOptions: (index: number) => LightOptions = () => ({}),
) {
  return Array.from({ length }, (_, index) => {
    const { rotationDeg, ...options } = getOptions(index);
    const stars = moveStars(createStars(), {
      rotationDeg,
      shiftX: DITHER_PX * Math.sin(2 * index),
      shiftY: DITHER_PX * Math.sin(index),
    });
    return renderFrame({ stars, seed: index, ...options });
  });
}

/** Error of the selected starless pixels of a stack, in units of one frame's noise. */
export function measureSkyError(
  pixels: Float32Array,
  isSelected: (x: number, y: number) => boolean = () => true,
  expectedLevel = SKY_LEVEL,
) {
  const errors = [...pixels]
    .filter(
      (_, index) =>
        SKY_MASK[index] && isSelected(index % WIDTH, Math.floor(index / WIDTH)),
    )
    .map((value) => (value - expectedLevel) / NOISE);
  return {
    bias: Math.abs(errors.reduce((sum, error) => sum + error) / errors.length),
    rms: Math.hypot(...errors) / Math.sqrt(errors.length),
    maximum: Math.max(...errors.map(Math.abs)),
  };
}
