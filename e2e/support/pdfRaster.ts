import { runReader } from './pdfReader';

/** A pixel's offset from the top left of its page. */
export interface Pixel {
  readonly x: number;
  readonly y: number;
}

type ColorFilter = (red: number, green: number, blue: number) => boolean;

interface RenderOptions {
  readonly pixelsPerMm: number;
  readonly isMatch: ColorFilter;
  /** Renders only this many mm from the left and from the top. */
  readonly cropMm?: number;
}

export const isInk: ColorFilter = (red, green, blue) => Math.min(red, green, blue) < 250;
export const isBlack: ColorFilter = (red, green, blue) => Math.max(red, green, blue) < 100;
export const isRed: ColorFilter = (red, green) => red - green > 90;
export const isGray: ColorFilter = (red, _, blue) => red < 220 && Math.abs(red - blue) < 30;

/** Renders a page with poppler and returns the pixels whose color matches. */
export function renderPixels(
  path: string,
  pageNumber: number,
  { pixelsPerMm, isMatch, cropMm = 0 }: RenderOptions,
): Pixel[] {
  const pageRange = ['-f', pageNumber, '-l', pageNumber];
  const crop = ['-W', cropMm * pixelsPerMm, '-H', cropMm * pixelsPerMm];
  const image = runReader('pdftoppm', '-r', pixelsPerMm * 25.4, ...pageRange, ...crop, path);
  const [header, widthText] = image.toString('latin1', 0, 32).match(/^P6\s(\d+)\s\d+\s255\s/)!;
  const width = Number(widthText);
  const pixels: Pixel[] = [];
  for (let offset = header.length; offset < image.length; offset += 3) {
    if (!isMatch(image[offset], image[offset + 1], image[offset + 2])) continue;
    const index = (offset - header.length) / 3;
    pixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return pixels;
}

/** The centers, along `axis`, of the lines across it that have at least `minLength` pixels. */
export function findLineCenters(pixels: readonly Pixel[], axis: keyof Pixel, minLength: number) {
  const pixelCounts: number[] = [];
  for (const pixel of pixels) pixelCounts[pixel[axis]] = (pixelCounts[pixel[axis]] ?? 0) + 1;

  const lines: { start: number; end: number }[] = [];
  pixelCounts.forEach((pixelCount, index) => {
    if (pixelCount < minLength) return;
    const previousLine = lines[lines.length - 1];
    if (previousLine?.end === index) previousLine.end += 1;
    else lines.push({ start: index, end: index + 1 });
  });
  return lines.map(({ start, end }) => (start + end) / 2);
}

export function findPixelRange(pixels: readonly Pixel[], axis: keyof Pixel) {
  return {
    min: pixels.reduce((min, pixel) => Math.min(min, pixel[axis]), Infinity),
    max: pixels.reduce((max, pixel) => Math.max(max, pixel[axis] + 1), -Infinity),
  };
}

/** The pixels that have no pixel of `reference` within `tolerance` on both axes. */
export function findUnmatchedPixels(
  pixels: readonly Pixel[],
  reference: readonly Pixel[],
  tolerance: number,
): Pixel[] {
  const referenceKeys = new Set(reference.map(({ x, y }) => `${x},${y}`));
  const offsets = Array.from({ length: 2 * tolerance + 1 }, (_, index) => index - tolerance);
  return pixels.filter(
    ({ x, y }) =>
      !offsets.some((dx) => offsets.some((dy) => referenceKeys.has(`${x + dx},${y + dy}`))),
  );
}
