import { ORIGIN } from '@services/geometry/vectors';
import { PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { printColors } from '@theme/printColors';

import {
  type Block,
  createSpacer,
  paginateSections,
  type Section,
  stackBlocks,
} from '../graphics/blocks';
import {
  createTextStyle,
  drawHorizontalLine,
  drawText,
  type Page,
  translateGraphics,
} from '../graphics/graphics';
import { layOutParagraphs } from '../graphics/textLayout';
import { type Extent, PAPER_FORMATS } from '../paperFormats';
import { drawFooterLine } from './footerLine';
import type { PageContext } from './pageContext';

const MARGIN_MM = 14;
const FOOTER_HEIGHT_MM = 10;
/** From the bottom of the content area. */
const FOOTER_BASELINES_MM = { notice: 6.5, title: 11 };

const KIND_STYLE = createTextStyle(8, 'bold', printColors.accent);
const TITLE_STYLE = createTextStyle(26, 'bold');
const LONG_TITLE_STYLE = createTextStyle(17, 'bold');
const SUBTITLE_STYLE = createTextStyle(10, 'regular', printColors.mutedText);
const HEADING_STYLE = createTextStyle(11, 'bold');
const NOTICE_STYLE = createTextStyle(8.5);

/** The cover and the measurement sheet are on A4, unless the pattern is on Letter. */
function getDocumentPage({ options }: PageContext): Extent {
  return PAPER_FORMATS[options.paper === 'letter' ? 'letter' : 'a4'].page;
}

export function getContentExtent(context: PageContext): Extent {
  const { widthMm, heightMm } = getDocumentPage(context);
  return {
    widthMm: widthMm - 2 * MARGIN_MM,
    heightMm: heightMm - 2 * MARGIN_MM - FOOTER_HEIGHT_MM,
  };
}

/** The kind of document, the style's name and `subtitle`, over a rule. */
export function layOutDocumentHeader(
  kind: string,
  subtitle: string,
  context: PageContext,
): Section {
  const { widthMm } = getContentExtent(context);
  const { name } = context.layout.selection.style;
  const isLongName = context.measureText(name, TITLE_STYLE) > widthMm;
  const paragraphs = [
    { text: kind.toUpperCase(), style: KIND_STYLE },
    { text: name, style: isLongName ? LONG_TITLE_STYLE : TITLE_STYLE },
    { text: subtitle, style: SUBTITLE_STYLE },
  ];
  const stroke = { color: printColors.text, widthMm: 0.4 };
  const header = stackBlocks([
    layOutParagraphs(paragraphs, widthMm, context.measureText),
    createSpacer(3),
    { graphics: [drawHorizontalLine(ORIGIN, widthMm, stroke)], heightMm: stroke.widthMm },
  ]);
  return { header, rows: [] };
}

export function layOutHeading(text: string, { measureText }: PageContext): Block {
  return layOutParagraphs([{ text, style: HEADING_STYLE }], Infinity, measureText);
}

/** Flows `sections` over as many pages as they need. `name` identifies them in the footer. */
export function drawDocumentPages(
  name: string,
  sections: readonly Section[],
  context: PageContext,
): Page[] {
  const { widthMm, heightMm } = getContentExtent(context);
  const noticeAnchor = { xMm: 0, yMm: heightMm + FOOTER_BASELINES_MM.notice };
  const titleAnchor = { xMm: 0, yMm: heightMm + FOOTER_BASELINES_MM.title };
  return paginateSections(sections, heightMm).map((block, index, blocks) => {
    const details = blocks.length === 1 ? name : `${name} ${index + 1} of ${blocks.length}`;
    const content = [
      ...block.graphics,
      drawText(PHYSICAL_SAMPLE_NOTICE, noticeAnchor, NOTICE_STYLE),
      translateGraphics(drawFooterLine(details, widthMm, context), titleAnchor),
    ];
    return {
      ...getDocumentPage(context),
      graphics: [translateGraphics(content, { xMm: MARGIN_MM, yMm: MARGIN_MM })],
    };
  });
}
