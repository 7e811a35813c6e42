import { subDays } from 'date-fns/subDays';

import type { Style, StyleTree } from '@app-types/style';
import { copyImportedStyles } from '@services/editing/copies';
import { mapPiecePoints, updateStyle } from '@services/editing/treeUpdates';
import { createStyleTree } from '@services/records/factories';
import { loadExampleStyle } from '@services/styleFile/example';

import { CHECK_SEEDS } from './checkSeeds';
import { createLargeCurvedStyle, createLimitsStyle } from './generatedStyles';

const POINT_NAMES_WITHOUT_RULE = ['Bust dart upper', 'Cap top'];

const SEEDS: Record<string, () => StyleTree[]> = {
  none: () => [],
  blank: () => [createStyleTree('blank', 'Wrap dress', getDateBefore(0))],
  example: () => [createExampleSubset({ updatedAt: getDateBefore(0) })],
  studio: () => [
    createExampleSubset({
      revisionLabel: 'Rev 2',
      lastAuditStatus: 'pass',
      updatedAt: getDateBefore(0),
    }),
    removeAllowance(
      createExampleSubset(
        { name: 'Pencil skirt', lastAuditStatus: 'issues', updatedAt: getDateBefore(1) },
        'Skirt',
      ),
    ),
    createExampleSubset({ name: 'Bodice', updatedAt: getDateBefore(28) }, 'Bodice'),
  ],
  issues: () => [createStyleWithIssues()],
  ...CHECK_SEEDS,
  curved: () => [createLargeCurvedStyle()],
  longNames: () => [createStyleWithLongNames()],
  limits: () => [createLimitsStyle()],
  five: () => createSkirts(5),
  many: () => createSkirts(500),
};

export function createSeedStyles(seedName: string): StyleTree[] {
  if (!(seedName in SEEDS))
    throw new Error(
      `Unknown seedName ${seedName}; expected one of ${Object.keys(SEEDS).join(', ')}`,
    );
  return copyImportedStyles(SEEDS[seedName](), () => crypto.randomUUID());
}

function getDateBefore(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

/** The example under other style fields, or only its pieces whose names have `pieceNamePrefix`. */
function createExampleSubset(fields: Partial<Style>, pieceNamePrefix?: string): StyleTree {
  const example = updateStyle(loadExampleStyle(), {
    familyId: fields.name ?? 'example',
    ...fields,
  });
  if (!pieceNamePrefix) return example;
  const pieces = example.pieces.filter((piece) => piece.name.startsWith(pieceNamePrefix));
  return { ...example, pieces, seamPairs: [], measurements: [] };
}

function createSkirts(styleCount: number): StyleTree[] {
  const skirt = createExampleSubset({}, 'Skirt');
  return Array.from({ length: styleCount }, (_, index) =>
    updateStyle(skirt, {
      name: `Skirt ${index + 1}`,
      familyId: `skirt-${index}`,
      updatedAt: getDateBefore(index),
    }),
  );
}

function removeAllowance({ pieces: [firstPiece, ...otherPieces], ...tree }: StyleTree): StyleTree {
  return { ...tree, pieces: [{ ...firstPiece, seamAllowanceMm: null }, ...otherPieces] };
}

/** Fails all five checks of the audit. */
function createStyleWithIssues(): StyleTree {
  const example = removeAllowance(createExampleSubset({ updatedAt: getDateBefore(0) }));
  return {
    ...example,
    sizes: example.sizes.map((size) => (size.step === 0 ? { ...size, step: 1 } : size)),
    pieces: example.pieces.map((piece) =>
      mapPiecePoints(piece, (point) => {
        if (point.name === 'CB hip') return { ...point, xMm: 300 };
        return POINT_NAMES_WITHOUT_RULE.includes(point.name) ? { ...point, rule: null } : point;
      }),
    ),
  };
}

/** Piece and point names of up to 80 characters, and size names of up to 20. */
function createStyleWithLongNames(): StyleTree {
  const example = createExampleSubset({ updatedAt: getDateBefore(0) });
  const suffix = ', as corrected after the second fitting in the lined version';
  return {
    ...example,
    sizes: example.sizes.map((size) => ({ ...size, name: `Petite maternity ${size.name}` })),
    pieces: example.pieces.map((piece) => ({
      ...mapPiecePoints(piece, (point) => ({ ...point, name: point.name + suffix })),
      name: piece.name + suffix,
    })),
  };
}
