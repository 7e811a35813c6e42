import { format } from 'date-fns/format';

import type { OutputFile } from '@app-types/files';
import type { StyleTree } from '@app-types/style';
import { LAYER } from '@services/fileFormats/dxfLayers';
import { BASE_STEP } from '@services/grading/steps';
import { layOutNest, PIECE_GAP_MM, type PiecePlacement } from '@services/nest/layout';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';
import { mapAsTask, mapSubtasks, scaleProgress, type Task } from '@utils/task';

import { formatFileStem } from '../fileNames';
import { type AsciiNames, createAsciiNames, createBlockNamer } from './asciiNames';
import { gradeLines } from './gradeLines';
import { formatPieceRecords } from './pieceRecords';
import { formatBlock, formatInsert, formatRecord, formatSection, formatTexts } from './records';
import {
  assignRules,
  ASTM_VERSION_TEXT,
  DATE_FORMAT,
  type DxfStandard,
  formatRuleTable,
  type RuleNumbers,
  TIME_FORMAT,
} from './ruleTable';
import { zipTexts } from './zipTexts';

export interface DxfOptions {
  readonly standard: DxfStandard;
  /** 'ruleTable' is the base size and a RUL in one zip; 'nest' is one DXF with every size. */
  readonly grading: 'ruleTable' | 'nest';
}

export const DEFAULT_DXF_OPTIONS: DxfOptions = { standard: 'astm', grading: 'ruleTable' };

interface Blocks {
  readonly blocks: readonly { name: string; text: string }[];
  readonly ruleNumbers: RuleNumbers;
}

export function formatDxfFileName({ style }: StyleTree, { standard, grading }: DxfOptions): string {
  return `${formatFileStem(style)}-${standard}${grading === 'nest' ? '-nest.dxf' : '.zip'}`;
}

/** Writes a style that has passed the audit as an AAMA or ASTM file, in millimeters. */
export function* exportDxf(
  tree: StyleTree,
  options: DxfOptions,
  createdAt: Date,
): Task<OutputFile> {
  const baseIndex = tree.sizes.findIndex(({ step }) => step === BASE_STEP);
  if (baseIndex === -1) throw new UserError('No base size at step 0');
  const names = createAsciiNames(tree);
  const { blocks, ruleNumbers } = yield* scaleProgress(
    writeBlocks(tree, options, baseIndex),
    0,
    0.85,
  );

  const styleTexts = listStyleTexts(names, baseIndex, options, createdAt);
  const chunks = [
    ...formatSection('HEADER', []),
    ...formatSection(
      'BLOCKS',
      blocks.map(({ text }) => text),
    ),
    ...formatSection('ENTITIES', [
      formatTexts(LAYER.boundary, { xMm: 0, yMm: PIECE_GAP_MM }, styleTexts),
      ...blocks.map(({ name }) => formatInsert(LAYER.boundary, name)),
    ]),
    formatRecord('EOF'),
  ];
  const name = formatDxfFileName(tree, options);
  if (options.grading === 'nest') {
    return { name, mimeType: 'application/dxf', uti: 'public.data', content: chunks.join('') };
  }

  const stem = formatFileStem(tree.style);
  const entries = [
    { name: `${stem}.dxf`, chunks },
    {
      name: `${stem}.rul`,
      chunks: formatRuleTable(names, baseIndex, ruleNumbers, options.standard, createdAt),
    },
  ];
  const content = yield* scaleProgress(zipTexts(entries, createdAt), 0.85, 1);
  return { name, mimeType: 'application/zip', uti: 'public.zip-archive', content };
}

/** The pieces lie side by side, with the lower left corner of the sheet at the origin. */
function* writeBlocks(tree: StyleTree, { grading }: DxfOptions, baseIndex: number): Task<Blocks> {
  const { pieceNames, sizeNames } = createAsciiNames(tree);
  const steps = tree.sizes.map(({ step }) => step);
  const sizes = steps.map((step, sizeIndex) => ({ name: sizeNames[sizeIndex], step, sizeIndex }));
  const { placements, bounds } = yield* scaleProgress(
    layOutNest(tree.pieces, steps, 'cut'),
    0,
    0.2,
  );
  const createBlockName = createBlockNamer();
  const ruleNumbers: RuleNumbers = new Map();
  let byteCount = 0;

  function* writePiece({
    piece,
    translation: { xMm, yMm },
  }: PiecePlacement): Task<Blocks['blocks']> {
    const gradedLines = yield* scaleProgress(gradeLines(piece, steps), 0, 0.7);
    const exportedPiece = {
      piece,
      name: pieceNames[tree.pieces.indexOf(piece)],
      translation: { xMm: xMm - bounds.minXMm, yMm: yMm - bounds.maxYMm },
      lines:
        grading === 'nest'
          ? gradedLines
          : gradedLines.map((line) => assignRules(line, baseIndex, ruleNumbers)),
    };
    const task = mapAsTask(grading === 'nest' ? sizes : [sizes[baseIndex]], (size) => {
      const name = createBlockName(exportedPiece.name, size.name);
      const text = formatBlock(name, formatPieceRecords(exportedPiece, size));
      byteCount += text.length;
      if (grading === 'nest') assertNestSize(byteCount);
      return { name, text };
    });
    return yield* scaleProgress(task, 0.7, 1);
  }

  const blocksByPiece = yield* scaleProgress(mapSubtasks(placements, writePiece), 0.2, 1);
  return { blocks: blocksByPiece.flat(), ruleNumbers };
}

/** A larger file could exhaust a phone's memory, and could not be imported again. */
function assertNestSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw new UserError(
    `This graded nest would be over ${MAX_IMPORT_MEGABYTES} MB. Choose Sample + RUL instead.`,
  );
}

function listStyleTexts(
  { styleName, sizeNames }: AsciiNames,
  baseIndex: number,
  { standard, grading }: DxfOptions,
  createdAt: Date,
): string[] {
  return [
    `Style Name: ${styleName}`,
    `Creation Date: ${format(createdAt, DATE_FORMAT)}`,
    `Creation Time: ${format(createdAt, TIME_FORMAT)}`,
    'Author: Sizerun;Sizerun;1',
    `Sample Size: ${sizeNames[baseIndex]}`,
    grading === 'nest' ? 'Grade Rule Table:' : `Grade Rule Table: ${styleName}`,
    'Units: METRIC',
    ...(standard === 'astm' ? [ASTM_VERSION_TEXT] : []),
  ];
}
