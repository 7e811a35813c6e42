import type { PDFContext, PDFDict } from 'pdf-lib';

import { loadPdfLib } from './libraries';
import { type FontFace, formatHexCode } from './typeface';

const GLYPH_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;

/**
 * A composite font (ISO 32000-1, 9.7) with the whole font file and the metrics of the used glyphs.
 * pdf-lib's `embedFont` does not serve here: its subsets of Inter lose glyphs, and without a subset
 * it takes seconds to measure and compress all of them.
 */
export function createFontDictionary(context: PDFContext, face: FontFace): PDFDict {
  const { PDFString } = loadPdfLib();
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: face.font.postscriptName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    CIDToGIDMap: 'Identity',
    FontDescriptor: context.register(createFontDescriptor(context, face)),
    W: [...face.usedGlyphs.values()]
      .map(({ code, width }) => ({ id: parseInt(code, 16), width }))
      .sort((first, second) => first.id - second.id)
      .flatMap(({ id, width }) => [id, [width * GLYPH_UNITS_PER_EM]]),
  });
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: face.font.postscriptName,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(descendantFont)],
    ToUnicode: context.register(context.stream(formatUnicodeMap(face))),
  });
}

function createFontDescriptor(context: PDFContext, { font, bytes }: FontFace): PDFDict {
  const scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
  const { minX, minY, maxX, maxY } = font.bbox;
  return context.obj({
    Type: 'FontDescriptor',
    FontName: font.postscriptName,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: [minX, minY, maxX, maxY].map((value) => value * scale),
    ItalicAngle: font.italicAngle,
    Ascent: font.ascent * scale,
    Descent: font.descent * scale,
    CapHeight: font.capHeight * scale,
    StemV: 0,
    FontFile2: context.register(context.stream(bytes, { Length1: bytes.length })),
  });
}

/** Maps glyphs back to characters, so that a reader can search and copy the text. */
function formatUnicodeMap({ usedGlyphs }: FontFace): string {
  const mappings = [...usedGlyphs].map(([character, { code }]) => {
    const codeUnits = character.split('').map((unit) => formatHexCode(unit.charCodeAt(0)));
    return `1 beginbfchar\n<${code}> <${codeUnits.join('')}>\nendbfchar`;
  });
  return [
    '/CIDInit /ProcSet findresource begin',
    '12 dict begin',
    'begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def',
    '/CMapType 2 def',
    '1 begincodespacerange\n<0000> <ffff>\nendcodespacerange',
    ...mappings,
    'endcmap',
    'CMapName currentdict /CMap defineresource pop',
    'end',
    'end',
  ].join('\n');
}
