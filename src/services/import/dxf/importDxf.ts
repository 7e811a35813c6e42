import type { PatternDraft, ScaleOverride, TextFile } from '@app-types/patternImport';
import { MM_PER_UNIT } from '@services/units/units';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';

import { isMarkerLayout } from './alignSizes';
import { gradeByNest } from './gradeByNest';
import { gradeByRules, hasRuleReferences } from './gradeByRules';
import { groupNest, type NestGroup } from './groupNest';
import { parseDxf } from './parseDxf';
import { parseRuleTable, type RuleTable } from './parseRuleTable';
import { type DxfStyle, readPieces } from './readPieces';
import type { GradedPieces } from './sizeRun';
import {
  assemblePieces,
  assertDraftPieceCount,
  buildSizes,
  createStyleName,
  DEFAULT_SIZE_NAME,
} from '../piece/assembleDraft';
import { buildUngradedPiece } from '../piece/buildPiece';

const MARKER_WARNING =
  'This is a cutting layout, not a nest, so each size is listed as a piece of its own. Choose the pieces of your base size.';

/** Imports an AAMA or ASTM file, as a sample size with an optional RUL or as a nest, or a plain DXF. */
export function* importDxf(
  dxf: TextFile,
  ruleTable: TextFile | null,
  scaleOverride: ScaleOverride,
): Task<PatternDraft> {
  const document = yield* scaleProgress(parseDxf(dxf), 0, 0.2);
  const table = ruleTable && (yield* scaleProgress(parseRuleTable(ruleTable), 0.2, 0.25));
  const style = yield* scaleProgress(readPieces(document, scaleOverride, table?.unit), 0.25, 0.6);
  const groups = groupNest(style.blocks);
  const isMarker = groups.some(isMarkerLayout);
  assertDraftPieceCount(dxf.name, isMarker ? style.blocks.length : groups.length);
  const task = isMarker ? buildMarkerPieces(style) : gradePieces(style, groups, table);
  const graded = yield* scaleProgress(task, 0.6, 1);

  const { warnings, ...pieces } = assemblePieces(graded.builtPieces);
  return {
    ...pieces,
    styleName: createStyleName(style.styleName, dxf.name),
    sizes: buildSizes(graded.sizeNames, graded.baseIndex),
    unselectedPieceIds: style.blocks.filter((block) => block.isUnselected).map(({ id }) => id),
    warnings: [...style.warnings, ...graded.warnings, ...warnings],
    mmPerFileUnit: style.mmPerFileUnit,
    fileUnit: style.fileUnit,
    isRuleTableMissing: !table && !isNest(groups) && style.blocks.some(hasRuleReferences),
  };
}

function isNest(groups: readonly NestGroup[]): boolean {
  return groups.some((group) => group.length > 1);
}

function* gradePieces(
  style: DxfStyle,
  groups: readonly NestGroup[],
  table: RuleTable | null,
): Task<GradedPieces> {
  const { blocks, sampleSizeName = '' } = style;
  if (isNest(groups)) return yield* gradeByNest(groups, sampleSizeName, table);

  // One size of a graded style can be exported alone, and its blocks then name the right size.
  const blockSizeNames = [...new Set(blocks.map(({ sizeName }) => sizeName))].filter(Boolean);
  const sizeName = blockSizeNames.length === 1 ? blockSizeNames[0] : sampleSizeName;
  if (table && blocks.some(hasRuleReferences)) {
    // A unit override corrects the rules too, unless the table is in another unit than the DXF.
    const mmPerRuleUnit =
      table.unit && table.unit !== style.fileUnit ? MM_PER_UNIT[table.unit] : style.mmPerFileUnit;
    return yield* gradeByRules(blocks, sizeName, table, mmPerRuleUnit);
  }
  const builtPieces = yield* mapAsTask(blocks, buildUngradedPiece);
  // AccuMark writes a RUL beside every DXF, also beside one that is not graded.
  const warnings = table
    ? [`No point of the DXF refers to a rule in ${table.fileName}, so it has only one size.`]
    : [];
  return { sizeNames: [sizeName], baseIndex: 0, builtPieces, warnings };
}

function* buildMarkerPieces({ blocks }: DxfStyle): Task<GradedPieces> {
  const builtPieces = yield* mapAsTask(blocks, (block) =>
    buildUngradedPiece({ ...block, name: `${block.name} ${block.sizeName}` }),
  );
  return { sizeNames: [DEFAULT_SIZE_NAME], baseIndex: 0, builtPieces, warnings: [MARKER_WARNING] };
}
