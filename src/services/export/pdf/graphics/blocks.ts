import { sumBy } from '@utils/arrays';

import { type Graphic, translateGraphics } from './graphics';

/** Graphics that extend from y = 0 down to `heightMm`. */
export interface Block {
  readonly graphics: readonly Graphic[];
  readonly heightMm: number;
}

/** Rows that may continue on another page, where the header is repeated. */
export interface Section {
  readonly header: Block;
  readonly rows: readonly Block[];
}

const SECTION_GAP_MM = 5;
/** A section starts on a page only if this many of its rows fit there. */
const MIN_LEADING_ROW_COUNT = 3;

export function createSpacer(heightMm: number): Block {
  return { graphics: [], heightMm };
}

export function stackBlocks(blocks: readonly Block[]): Block {
  let heightMm = 0;
  const graphics = blocks.map((block) => {
    const group = translateGraphics(block.graphics, { xMm: 0, yMm: heightMm });
    heightMm += block.heightMm;
    return group;
  });
  return { graphics, heightMm };
}

/** Includes the gap to the next section. */
export function computeSectionHeightMm({ header, rows }: Section): number {
  return sumHeightsMm([header, ...rows]) + SECTION_GAP_MM;
}

/** Returns one block per page. */
export function paginateSections(sections: readonly Section[], pageHeightMm: number): Block[] {
  const pages: Block[][] = [];
  function canFitBlocks(blocks: readonly Block[]): boolean {
    const page = pages[pages.length - 1];
    return page !== undefined && sumHeightsMm([...page, ...blocks]) <= pageHeightMm;
  }

  const gap = createSpacer(SECTION_GAP_MM);
  for (const { header, rows } of sections) {
    const leadingRows = rows.slice(0, MIN_LEADING_ROW_COUNT);
    if (canFitBlocks([gap, header, ...leadingRows])) pages[pages.length - 1].push(gap, header);
    else pages.push([header]);

    for (const row of rows) {
      if (canFitBlocks([row])) pages[pages.length - 1].push(row);
      else pages.push([header, row]);
    }
  }
  return pages.map(stackBlocks);
}

function sumHeightsMm(blocks: readonly Block[]): number {
  return sumBy(blocks, (block) => block.heightMm);
}
