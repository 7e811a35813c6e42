import type { PatternDraft } from '@app-types/patternImport';
import type { Piece, Size } from '@app-types/style';
import { computeExtentMm } from '@services/geometry/bounds';
import { createSize } from '@services/records/factories';
import { MAX_TEXT_LENGTH } from '@services/validation/limits';
import { createUniqueName, getNameKey, normalizeName } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { groupBy } from '@utils/arrays';
import { formatInteger, formatShortList, truncateText } from '@utils/text';

import { proposeStyleName } from '../styleName';
import type { BuiltPiece } from './buildPiece';

export const DEFAULT_SIZE_NAME = 'Base';
const MAX_DRAFT_PIECE_COUNT = 500;
/** The largest piece of a garment is normally within this range. */
const USUAL_EXTENT_MM = { min: 120, max: 5000 };

export function assertDraftPieceCount(fileName: string, pieceCount: number): void {
  if (pieceCount === 0) throw new UserError(`${fileName} has no closed outline to use as a piece.`);
  if (pieceCount <= MAX_DRAFT_PIECE_COUNT) return;
  throw new UserError(
    `${fileName} has ${formatInteger(pieceCount)} outlines, and at most ${MAX_DRAFT_PIECE_COUNT} can be listed. Save a copy with only the pieces you need.`,
  );
}

function cleanName(text: string): string {
  return normalizeName(text.replace(/\p{Cc}+/gu, ' '));
}

export function createStyleName(declaredName: string | undefined, fileName: string): string {
  return (
    truncateText(cleanName(declaredName ?? ''), MAX_TEXT_LENGTH.name) || proposeStyleName(fileName)
  );
}

function createUniqueNames(names: readonly string[], maxLength: number): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const shortName = truncateText(name, maxLength);
    const uniqueName = namesByKey.has(getNameKey(shortName))
      ? createUniqueName(name, [...names, ...namesByKey.values()], maxLength)
      : shortName;
    namesByKey.set(getNameKey(uniqueName), uniqueName);
  }
  return [...namesByKey.values()];
}

export function buildSizes(names: readonly string[], baseIndex: number): Size[] {
  const cleanNames = names.map((name) => cleanName(name) || DEFAULT_SIZE_NAME);
  return createUniqueNames(cleanNames, MAX_TEXT_LENGTH.sizeName).map((name, index) =>
    createSize({ id: `size-${index}`, name, step: index - baseIndex }),
  );
}

/** The pieces under unique names, and their warnings as sentences. */
export function assemblePieces(
  builtPieces: readonly BuiltPiece[],
): Pick<PatternDraft, 'pieces' | 'warnings' | 'isAllowanceUnknown'> {
  const fileNames = builtPieces.map(
    ({ piece }, index) => cleanName(piece.name) || `Piece ${index + 1}`,
  );
  const names = createUniqueNames(fileNames, MAX_TEXT_LENGTH.name);
  const pieces = builtPieces.map(({ piece }, index) => ({ ...piece, name: names[index] }));

  const pieceWarnings = builtPieces.flatMap(({ warnings }, index) => {
    const clauses = new Set(warnings);
    if (names[index] !== fileNames[index])
      clauses.add('renamed, because the name in the file is repeated or too long.');
    return [...clauses].map((clause) => ({ clause, name: names[index] }));
  });
  const warnings = [...groupBy(pieceWarnings, ({ clause }) => clause)].map(
    ([clause, group]) => `${formatShortList(group.map(({ name }) => name))}: ${clause}`,
  );
  return {
    pieces,
    warnings: [...listExtentWarnings(pieces), ...warnings],
    isAllowanceUnknown: builtPieces.some(({ piece }) => !piece.isAllowanceIncluded),
  };
}

function listExtentWarnings(pieces: readonly Piece[]): string[] {
  const extentMm = Math.max(...pieces.map((piece) => computeExtentMm(piece.points)));
  if (extentMm >= USUAL_EXTENT_MM.min && extentMm <= USUAL_EXTENT_MM.max) return [];
  const adjective = extentMm < USUAL_EXTENT_MM.min ? 'small' : 'large';
  return [`The pieces are unusually ${adjective} for a garment. Check the unit.`];
}
