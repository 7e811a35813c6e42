import type { Position } from '@app-types/geometry';
import {
  computeExtentMm,
  getBoundsCenter,
  isInsideBounds,
  translateBounds,
} from '@services/geometry/bounds';
import { flipX, flipY } from '@services/geometry/flips';
import {
  computeCrossProduct,
  computeDirection,
  moveAlong,
  ORIGIN,
  subtractVectors,
} from '@services/geometry/vectors';
import { sampleEvenly } from '@services/polyline/measurePolyline';
import { computeGapMm, getArea, getLineBounds } from '@services/polyline/regions';
import { sumBy } from '@utils/arrays';

import type { NestGroup } from './groupNest';
import type { PieceBlock } from './readBlock';

const SHAPE_SAMPLE_COUNT = 48;
/** As a fraction of a piece's extent, a flip must bring two sizes this much closer to count. */
const MIN_FLIP_GAIN = 0.01;
const FLIPS = [flipX, flipY, (offset: Position): Position => flipX(flipY(offset))];
/** The sine of 5 degrees. */
const MAX_GRAINLINE_SINE = 0.087;

/**
 * The translation of each block of `group` that stacks it on `sample`. Seamly2D writes grade
 * reference lines that move off their piece, so these count only if they do stack the sizes.
 */
export function alignSizes(group: NestGroup, sample: PieceBlock): Position[] {
  const translations = group.map((block) =>
    block.gradeReference && sample.gradeReference
      ? subtractVectors(sample.gradeReference.start, block.gradeReference.start)
      : alignByBounds(block, sample),
  );
  return group.every((block, index) => isStackedOn(block, sample, translations[index]))
    ? translations
    : group.map((block) => alignByBounds(block, sample));
}

/** True when the sizes lie apart and are turned or flipped, as in a layout for cutting. */
export function isMarkerLayout(group: NestGroup): boolean {
  return group
    .slice(1)
    .some(
      (block, index) =>
        !isStackedOn(block, group[index], ORIGIN) &&
        (isFlipped(block, group[index]) || !hasParallelGrainline(block, group[index])),
    );
}

function getCenter({ outline }: PieceBlock): Position {
  return getBoundsCenter(getLineBounds(outline));
}

/** A size that is stacked on `sample` stays as drawn, and any other is centered on it. */
function alignByBounds(block: PieceBlock, sample: PieceBlock): Position {
  return isStackedOn(block, sample, ORIGIN)
    ? ORIGIN
    : subtractVectors(getCenter(sample), getCenter(block));
}

/** True when, after `translation` of `block`, the center of one block is within the other's bounds. */
function isStackedOn(block: PieceBlock, other: PieceBlock, translation: Position): boolean {
  const bounds = translateBounds(getLineBounds(block.outline), translation);
  return (
    isInsideBounds(getCenter(other), bounds) ||
    isInsideBounds(getBoundsCenter(bounds), getLineBounds(other.outline))
  );
}

/** True when a mirror image or a half turn of `block` fits `other` better than `block` does. */
function isFlipped(block: PieceBlock, other: PieceBlock): boolean {
  const scale = Math.sqrt(getArea(other.outline) / getArea(block.outline));
  function computeMeanGapMm(offsets: readonly Position[]): number {
    const positions = offsets.map((offset) => moveAlong(getCenter(other), offset, scale));
    return sumBy(positions, (position) => computeGapMm(position, other.outline)) / offsets.length;
  }

  const offsets = sampleEvenly(block.outline, SHAPE_SAMPLE_COUNT).map((position) =>
    subtractVectors(position, getCenter(block)),
  );
  const maxGapMm =
    computeMeanGapMm(offsets) - MIN_FLIP_GAIN * computeExtentMm(other.outline.vertices);
  return FLIPS.some((flip) => computeMeanGapMm(offsets.map(flip)) < maxGapMm);
}

function hasParallelGrainline({ grainline }: PieceBlock, other: PieceBlock): boolean {
  if (!grainline || !other.grainline) return true;
  const sine = computeCrossProduct(
    computeDirection(grainline.start, grainline.end),
    computeDirection(other.grainline.start, other.grainline.end),
  );
  return Math.abs(sine) <= MAX_GRAINLINE_SINE;
}
