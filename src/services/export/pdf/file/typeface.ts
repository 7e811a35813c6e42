import type { Font } from '@pdf-lib/fontkit';

import type { AppDependencies, EmbeddedFontWeight } from '@app-types/dependencies';

import { loadFontkit } from './libraries';
import type { MeasureText } from '../graphics/textLayout';

export type LoadFontBytes = AppDependencies['loadFontBytes'];

interface Glyph {
  /** The glyph id as four hexadecimal digits. */
  readonly code: string;
  /** In multiples of the font size. */
  readonly width: number;
}

export interface FontFace {
  readonly bytes: Uint8Array;
  readonly font: Font;
  /** By character: every glyph that `getGlyph` has returned. */
  readonly usedGlyphs: ReadonlyMap<string, Glyph>;
  getGlyph(character: string): Glyph;
}

export interface Typeface {
  readonly faces: Record<EmbeddedFontWeight, FontFace>;
  readonly measureText: MeasureText;
  hasCharacter(character: string): boolean;
}

export async function loadTypeface(loadFontBytes: LoadFontBytes): Promise<Typeface> {
  const fontFiles = await Promise.all([loadFontBytes('regular'), loadFontBytes('bold')]);
  const [regular, bold] = fontFiles.map(parseFontFace);
  const faces = { regular, bold };
  return {
    faces,
    measureText(text, { weight, sizeMm }) {
      let width = 0;
      for (const character of text) width += faces[weight].getGlyph(character).width;
      return width * sizeMm;
    },
    hasCharacter: (character) =>
      [regular, bold].every(({ font }) => font.hasGlyphForCodePoint(getCodePoint(character))),
  };
}

export function formatHexCode(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function parseFontFace(bytes: Uint8Array): FontFace {
  const font = loadFontkit().create(bytes);
  const usedGlyphs = new Map<string, Glyph>();

  function getGlyph(character: string): Glyph {
    let glyph = usedGlyphs.get(character);
    if (!glyph) {
      const { id, advanceWidth } = font.glyphForCodePoint(getCodePoint(character));
      glyph = { code: formatHexCode(id), width: advanceWidth / font.unitsPerEm };
      usedGlyphs.set(character, glyph);
    }
    return glyph;
  }
  return { bytes, font, usedGlyphs, getGlyph };
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}
