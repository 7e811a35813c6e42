import type { LengthUnit } from '@app-types/settings';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';
import { describeItems } from '@utils/text';

import { detectScale, type FileScale, parseUnit } from './detectScale';
import { getString, GROUP_CODE } from './entity';
import type { DxfDocument } from './parseDxf';
import { readPieceText } from './pieceText';
import { type PieceBlock, readBlock } from './readBlock';
import {
  convertToPatternSpace,
  type DxfContent,
  listVisibleEntities,
  readContent,
} from './readContent';
import { type FilePieces, readPlainDxf } from './readPlainDxf';
import { hasPieceNameKey, isBoundaryPath, splitBlock } from './splitBlock';
import { readKeyValues } from './texts';

export interface DxfStyle extends FilePieces, FileScale {
  readonly styleName: string | undefined;
  readonly sampleSizeName: string | undefined;
}

interface BlockContent extends DxfContent {
  readonly blockName: string;
}

/** `ruleTableUnit` applies when the DXF has no unit text of its own. */
export function* readPieces(
  document: DxfDocument,
  chosenMmPerFileUnit: number | null,
  ruleTableUnit: LengthUnit | undefined,
): Task<DxfStyle> {
  const blockContents = yield* scaleProgress(
    mapAsTask(document.blocks, (block) => ({
      ...readContent(block.children, document),
      blockName: getString(block, GROUP_CODE.name),
    })),
    0,
    0.3,
  );
  const hasPieceBlocks = blockContents.some(hasBoundary);
  const sheet = readContent(
    hasPieceBlocks
      ? document.entities.filter(({ type }) => type !== 'INSERT')
      : listVisibleEntities(document),
    document,
  );

  const styleValues = readKeyValues([...blockContents, sheet].flatMap(({ texts }) => texts));
  const scale = detectScale(
    parseUnit(styleValues.get('units')) ?? ruleTableUnit,
    document.header,
    hasPieceBlocks ? blockContents : [sheet],
    document.blocks.length === 0 && styleValues.has('piece name'),
  );
  const mmPerFileUnit = chosenMmPerFileUnit ?? scale.mmPerFileUnit;
  const { blocks, warnings } = yield* scaleProgress(
    hasPieceBlocks
      ? readBlocks(blockContents, mmPerFileUnit)
      : readPlainDxf(convertToPatternSpace(sheet, mmPerFileUnit)),
    0.3,
    1,
  );
  const hasLooseLines = hasPieceBlocks && sheet.paths.some(({ nodes }) => nodes.length > 1);
  const sampleSizeName = styleValues.get('sample size');
  return {
    blocks: hasPieceBlocks ? inferSizeNames(blocks, sampleSizeName) : blocks,
    fileUnit: scale.fileUnit,
    mmPerFileUnit,
    styleName: styleValues.get('style name'),
    sampleSizeName,
    warnings: [
      ...(chosenMmPerFileUnit === null ? scale.warnings : []),
      ...(hasLooseLines ? ['Left out: lines on the sheet that belong to no piece.'] : []),
      ...warnings,
    ],
  };
}

/** A file without size texts may still end each block name with the size, as in FRONT_M. */
function inferSizeNames(
  blocks: readonly PieceBlock[],
  sampleSizeName: string | undefined,
): readonly PieceBlock[] {
  const suffixes = blocks.map(({ blockName = '' }) => /_([^_]+)$/.exec(blockName)?.[1] ?? '');
  const canInfer =
    blocks.every(({ sizeName }) => sizeName === '') &&
    suffixes.some((suffix) => suffix === sampleSizeName);
  return canInfer
    ? blocks.map((block, index) => ({ ...block, sizeName: suffixes[index] }))
    : blocks;
}

function hasBoundary({ paths }: DxfContent): boolean {
  return paths.some(isBoundaryPath);
}

function* readBlocks(contents: readonly BlockContent[], mmPerFileUnit: number): Task<FilePieces> {
  const blocks: PieceBlock[] = [];
  const omittedNames: string[] = [];
  for (const [index, { blockName, ...content }] of contents.entries()) {
    splitBlock(convertToPatternSpace(content, mmPerFileUnit)).forEach((part, partIndex) => {
      const block = hasBoundary(part) && readBlock(`piece-${index}-${partIndex}`, blockName, part);
      if (block) blocks.push(block);
      else if (hasBoundary(part) || hasPieceNameKey(part))
        omittedNames.push(readPieceText(part.texts, blockName).name);
    });
    yield index / contents.length;
  }
  const warnings = describeItems('Left out, for lack of a closed outline', omittedNames);
  return { blocks, warnings };
}
