import type { CreateId, OutlineRange, Piece, Style, StyleTree } from '@app-types/style';
import { formatRevisionLabel, getRevisionNumber } from '@services/records/labels';

import { mapPiecePoints } from './treeUpdates';

type MapId = (oldId: string) => string;

/** Gives the same new id for every occurrence of an old id. */
function createIdMapper(createId: CreateId): MapId {
  const newIds = new Map<string, string>();
  return (oldId) => {
    const newId = newIds.get(oldId) ?? createId();
    newIds.set(oldId, newId);
    return newId;
  };
}

/** A deep copy in which every record's id is replaced through `mapId`. */
export function copyPiece(piece: Piece, mapId: MapId): Piece {
  const { points, markings } = mapPiecePoints(piece, (point) => ({
    ...point,
    id: mapId(point.id),
    rule: point.rule && { ...point.rule, id: mapId(point.rule.id) },
    notch: point.notch && { ...point.notch, id: mapId(point.notch.id) },
  }));
  return {
    ...piece,
    id: mapId(piece.id),
    points,
    markings: markings.map((marking) => ({ ...marking, id: mapId(marking.id) })),
  };
}

/** A deep copy of the records of `tree`, with new ids, under `style`. */
function copyRecordsInto(style: Style, tree: StyleTree, createId: CreateId): StyleTree {
  const mapId = createIdMapper(createId);
  function copyRange<Range extends OutlineRange>(range: Range): Range {
    return {
      ...range,
      pieceId: mapId(range.pieceId),
      fromPointId: mapId(range.fromPointId),
      toPointId: mapId(range.toPointId),
    };
  }
  return {
    style,
    pieces: tree.pieces.map((piece) => copyPiece(piece, mapId)),
    sizes: tree.sizes.map((size) => ({ ...size, id: createId() })),
    seamPairs: tree.seamPairs.map((seamPair) => ({
      ...seamPair,
      id: createId(),
      sideA: seamPair.sideA.map(copyRange),
      sideB: seamPair.sideB.map(copyRange),
    })),
    measurements: tree.measurements.map((measurement) => ({
      ...measurement,
      id: createId(),
      spans: measurement.spans.map(copyRange),
    })),
  };
}

/** The copy's number is one above the highest among the `existingStyles` of its family. */
export function createRevision(
  source: StyleTree,
  existingStyles: readonly Style[],
  createId: CreateId,
  createdAt: string,
): StyleTree {
  const family = existingStyles.filter((style) => style.familyId === source.style.familyId);
  const highestNumber = Math.max(...[source.style, ...family].map(getRevisionNumber));
  const style: Style = {
    ...source.style,
    id: createId(),
    revisionLabel: formatRevisionLabel(highestNumber + 1),
    parentStyleId: source.style.id,
    createdAt,
    updatedAt: createdAt,
    lastAuditStatus: 'notRun',
  };
  return copyRecordsInto(style, source, createId);
}

/** Copies with new ids. Family and parent links are kept among `trees`, and cut to other styles. */
export function copyImportedStyles(trees: readonly StyleTree[], createId: CreateId): StyleTree[] {
  const mapFamilyId = createIdMapper(createId);
  const newIds = trees.map(() => createId());
  const newIdsByOldId = new Map(trees.map(({ style }, index) => [style.id, newIds[index]]));
  return trees.map((tree, index) => {
    const { familyId, parentStyleId } = tree.style;
    const style: Style = {
      ...tree.style,
      id: newIds[index],
      familyId: mapFamilyId(familyId),
      parentStyleId: (parentStyleId && newIdsByOldId.get(parentStyleId)) ?? null,
    };
    return copyRecordsInto(style, tree, createId);
  });
}
