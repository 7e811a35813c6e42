import type { Block } from './blocks';
import { drawText, type Graphic, type TextAlignment, type TextStyle } from './graphics';

/** In multiples of the font size. */
const LINE_HEIGHT = 1.35;
const CAP_HEIGHT = 0.73;
const ESTIMATED_CHARACTER_WIDTH = 0.6;
/** A space, except before a final number, so that "Rev 2" stays on one line. */
const LINE_BREAK_PATTERN = / (?!\d+$)/;

/** Returns the width of `text` in mm. */
export type MeasureText = (text: string, style: TextStyle) => number;

export interface Paragraph {
  readonly text: string;
  readonly style: TextStyle;
}

/** A `MeasureText` that needs no font file. It overestimates ordinary text. */
export function estimateTextWidthMm(text: string, { sizeMm }: TextStyle): number {
  return text.length * sizeMm * ESTIMATED_CHARACTER_WIDTH;
}

/** The baseline that centers capital letters on `centerYMm`. */
export function computeBaselineMm(centerYMm: number, { sizeMm }: TextStyle): number {
  return centerYMm + (sizeMm * CAP_HEIGHT) / 2;
}

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(
  { text, style }: Paragraph,
  widthMm: number,
  measureText: MeasureText,
): string[] {
  const lines: string[] = [];
  function appendFragment(fragment: string, separator: string): void {
    const extendedLine = lines[lines.length - 1] + separator + fragment;
    if (lines.length > 0 && measureText(extendedLine, style) <= widthMm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(fragment);
    }
  }

  for (const word of text.split(LINE_BREAK_PATTERN)) {
    const fragments = measureText(word, style) <= widthMm ? [word] : Array.from(word);
    fragments.forEach((fragment, index) => appendFragment(fragment, index === 0 ? ' ' : ''));
  }
  return lines;
}

/** Wraps and stacks `paragraphs`. Every line is anchored at x = 0. */
export function layOutParagraphs(
  paragraphs: readonly Paragraph[],
  widthMm: number,
  measureText: MeasureText,
  alignment: TextAlignment = 'left',
): Block {
  const graphics: Graphic[] = [];
  let heightMm = 0;
  for (const paragraph of paragraphs) {
    const { style } = paragraph;
    const lineHeightMm = style.sizeMm * LINE_HEIGHT;
    for (const line of wrapText(paragraph, widthMm, measureText)) {
      const yMm = computeBaselineMm(heightMm + lineHeightMm / 2, style);
      graphics.push(drawText(line, { xMm: 0, yMm }, style, alignment));
      heightMm += lineHeightMm;
    }
  }
  return { graphics, heightMm };
}

/** The paragraph's style, reduced where needed to fit its text on one line. */
export function shrinkStyleToFit(
  { text, style }: Paragraph,
  widthMm: number,
  measureText: MeasureText,
): TextStyle {
  return { ...style, sizeMm: style.sizeMm * Math.min(1, widthMm / measureText(text, style)) };
}
