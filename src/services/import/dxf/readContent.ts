import type { Path, Position } from '@app-types/geometry';
import { transformPath } from '@services/geometry/paths';
import { moveAlong, rotateQuarterTurn } from '@services/geometry/vectors';
import { UserError } from '@services/validation/userError';
import { memoizeByIdentity } from '@utils/memoize';
import { formatInteger } from '@utils/text';

import {
  createDamageError,
  type Entity,
  FLAG,
  getNumber,
  getPosition,
  getString,
  GROUP_CODE,
  hasFlag,
} from './entity';
import { getExtrusionSign, getRadians, readEntityPath } from './entityPath';
import type { DxfDocument } from './parseDxf';
import { decodeText, type DxfText } from './texts';

export interface DxfPath extends Path {
  readonly layer: string;
  readonly lineNumber: number;
  /** The INSERT that drew the path, if one did. */
  readonly insert?: Entity;
}

/** What a list of entities draws. A POINT is a path with one node. */
export interface DxfContent {
  readonly paths: readonly DxfPath[];
  readonly texts: readonly DxfText[];
}

type Transform = (position: Position) => Position;

const INSERT_CODE = { xScale: 41, yScale: 42, degrees: 50 };
const VISIBILITY_CODE = { invisible: 60, layerColor: 62, paperSpace: 67 };
const TEXT_TYPES = ['TEXT', 'MTEXT', 'ATTRIB'];
const MAX_INSERT_DEPTH = 16;
const MAX_INSERTED_GROUP_COUNT = 2_000_000;

const getBlocksByName = memoizeByIdentity(
  ({ blocks }: DxfDocument) => new Map(blocks.map((block) => [getBlockKey(block), block])),
);

/** The paths and texts of `entities`, with each INSERT expanded, in the file's units and axes. */
export function readContent(entities: readonly Entity[], document: DxfDocument): DxfContent {
  const paths: DxfPath[] = [];
  const texts: DxfText[] = [];
  let insertedGroupCount = 0;

  function expandInsert(insert: Entity, outerTransform: Transform, depth: number): void {
    const block = getBlocksByName(document).get(getBlockKey(insert));
    if (!block) return;
    if (depth > MAX_INSERT_DEPTH)
      throw createDamageError(insert.lineNumber, 'a block contains itself');
    const transform = createInsertTransform(insert, block);
    for (const entity of block.children) {
      insertedGroupCount += 1 + entity.codes.length + entity.children.length;
      if (insertedGroupCount > MAX_INSERTED_GROUP_COUNT) {
        throw new UserError(
          `The blocks of this DXF expand to over ${formatInteger(MAX_INSERTED_GROUP_COUNT)} values, which is too many to import.`,
        );
      }
      readEntity(entity, (position) => outerTransform(transform(position)), depth, insert);
    }
  }

  function readEntity(entity: Entity, transform: Transform, depth: number, insert?: Entity): void {
    const { type, lineNumber } = entity;
    const layer = getString(entity, GROUP_CODE.layer);
    if (type === 'INSERT') {
      expandInsert(entity, transform, depth + 1);
    } else if (TEXT_TYPES.includes(type)) {
      const position = transform(getPosition(entity, GROUP_CODE.position, 0));
      texts.push({ ...position, text: decodeText(entity), layer, lineNumber });
    } else {
      const path = readEntityPath(entity);
      if (!path || path.nodes.length === 0) return;
      const { nodes, isClosed } = insert ? transformPath(path, transform) : path;
      paths.push({ nodes, isClosed, layer, lineNumber, insert });
    }
  }

  entities.forEach((entity) => readEntity(entity, applyIdentity, 0));
  return { paths, texts };
}

function applyIdentity(position: Position): Position {
  return position;
}

function getBlockKey(blockOrInsert: Entity): string {
  return getString(blockOrInsert, GROUP_CODE.name).toUpperCase();
}

function createInsertTransform(insert: Entity, block: Entity): Transform {
  const base = getPosition(block, GROUP_CODE.position, 0);
  const origin = getPosition(insert, GROUP_CODE.position, 0);
  const radians = getRadians(insert, INSERT_CODE.degrees);
  const xAxis = { xMm: Math.cos(radians), yMm: Math.sin(radians) };
  const xScale = getNumber(insert, INSERT_CODE.xScale, 1);
  const yScale = getNumber(insert, INSERT_CODE.yScale, 1);
  const sign = getExtrusionSign(insert);
  return (position) => {
    const alongX = moveAlong(origin, xAxis, (position.xMm - base.xMm) * xScale);
    const { xMm, yMm } = moveAlong(
      alongX,
      rotateQuarterTurn(xAxis),
      (position.yMm - base.yMm) * yScale,
    );
    return { xMm: sign * xMm, yMm };
  };
}

/** The entities of model space that are not invisible or on a layer that is off or frozen. */
export function listVisibleEntities({ entities, layers }: DxfDocument): Entity[] {
  const hiddenLayers = new Set(
    layers
      .filter(
        (layer) =>
          getNumber(layer, VISIBILITY_CODE.layerColor, 0) < 0 || hasFlag(layer, FLAG.frozenLayer),
      )
      .map((layer) => getString(layer, GROUP_CODE.name)),
  );
  return entities.filter(
    (entity) =>
      !hiddenLayers.has(getString(entity, GROUP_CODE.layer)) &&
      getNumber(entity, VISIBILITY_CODE.invisible, 0) === 0 &&
      getNumber(entity, VISIBILITY_CODE.paperSpace, 0) === 0,
  );
}

/** Scales `content` to mm and reverses its y axis, which points up in a DXF. */
export function convertToPatternSpace(
  { paths, texts }: DxfContent,
  mmPerFileUnit: number,
): DxfContent {
  function convertPosition({ xMm, yMm }: Position): Position {
    return { xMm: xMm * mmPerFileUnit, yMm: -yMm * mmPerFileUnit };
  }
  return {
    paths: paths.map((path) => ({ ...path, nodes: transformPath(path, convertPosition).nodes })),
    texts: texts.map((text) => ({ ...text, ...convertPosition(text) })),
  };
}
