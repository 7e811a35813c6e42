import type { PatternDraft, PatternImportOptions, TextFile } from '@app-types/patternImport';
import { MM_PER_UNIT } from '@services/units/units';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';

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
} from '../outline/assembleDraft';
import { buildUngradedPiece } from '../outline/buildPiece';

/** Imports an AAMA or ASTM file, as a sample size with an optional RUL or as a nest, or a plain DXF. */
export function* importDxf(
  dxf: TextFile,
  ruleTable: TextFile | null,
  options: PatternImportOptions,
): Task<PatternDraft> {
  const document = yield* scaleProgress(parseDxf(dxf), 0, 0.2);
  const table = ruleTable && (yield* scaleProgress(parseRuleTable(ruleTable), 0.2, 0.25));
  const style = yield* scaleProgress(
    readPieces(document, options.mmPerFileUnit, table?.unit),
    0.25,
    0.6,
  );
  const groups = groupNest(style.blocks);
  assertDraftPieceCount(dxf.name, groups.length);
  const graded = yield* scaleProgress(gradePieces(style, groups, table), 0.6, 1);

  // Layer 1 is the cut line by definition, so its allowance is included unless the user says not.
  const { warnings, ...pieces } = assemblePieces(
    graded.builtPieces,
    options.isAllowanceIncluded ?? true,
  );
  return {
    ...pieces,
    styleName: createStyleName(style.styleName, dxf.name),
    sizes: buildSizes(graded.sizeNames, graded.baseIndex),
    unselectedPieceIds: style.blocks.filter((block) => block.isPageElement).map(({ id }) => id),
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
  if (table) {
    // A unit override corrects the rules too, unless the table is in another unit than the DXF.
    const mmPerRuleUnit =
      table.unit && table.unit !== style.fileUnit ? MM_PER_UNIT[table.unit] : style.mmPerFileUnit;
    return yield* gradeByRules(blocks, sizeName, table, mmPerRuleUnit);
  }
  const builtPieces = yield* mapAsTask(blocks, buildUngradedPiece);
  return { sizeNames: [sizeName], baseIndex: 0, builtPieces, warnings: [] };
}
