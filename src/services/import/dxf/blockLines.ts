import { computeDistanceMm } from '@services/geometry/vectors';
import { getArea, isAlongLine } from '@services/polyline/regions';
import { doEndsCoincide } from '@services/polyline/samplePath';
import type { Polyline } from '@services/polyline/types';
import { findMinimumBy, getCyclicItem } from '@utils/arrays';

import type { Owner } from './pointMarkers';
import { JOIN_TOLERANCE_MM, joinContours } from '../drawing/joinContours';

export type BlockLine = Polyline & Owner;

interface Boundary {
  readonly line: BlockLine;
  /** Lines on the boundary's layer that are no part of it. */
  readonly otherLines: readonly BlockLine[];
  readonly warnings: readonly string[];
}

/** Joins each open line to the one before it when it starts where that one ends. */
export function chainLines(lines: readonly BlockLine[]): BlockLine[] {
  const chains: BlockLine[][] = [];
  for (const line of lines) {
    const chain = chains[chains.length - 1];
    if (chain && canAppendLine(chain[chain.length - 1], line)) chain.push(line);
    else chains.push([line]);
  }
  return chains.map(concatenateLines);
}

function canAppendLine(previous: Polyline, next: Polyline): boolean {
  const gapMm = computeDistanceMm(getCyclicItem(previous.vertices, -1), next.vertices[0]);
  return !doEndsCoincide(previous.vertices) && gapMm <= JOIN_TOLERANCE_MM;
}

function concatenateLines(lines: readonly BlockLine[]): BlockLine {
  if (lines.length === 1) return lines[0];
  const vertices = lines.flatMap((line) => line.vertices);
  return { ...lines[0], vertices, isClosed: doEndsCoincide(vertices) };
}

/** One closed line from the non-empty `lines` of layer 1, whatever their flags, order and direction. */
export function assembleBoundary(lines: readonly BlockLine[]): Boundary {
  const chains = chainLines(lines);
  if (chains.length === 1)
    return { line: { ...chains[0], isClosed: true }, otherLines: [], warnings: [] };

  const joinedLines = joinContours(
    lines.map((line, index) => ({ ...line, index, groupKey: '', names: [], tags: '' })),
  ).map(({ vertices, isClosed, index }) => ({ ...lines[index], vertices, isClosed }));
  const ring = findMinimumBy(joinedLines, (line) => -getArea(line));
  if (!ring?.isClosed) {
    const line = { ...concatenateLines(chains), isClosed: true };
    return {
      line,
      otherLines: [],
      warnings: ['gaps in the outline were closed with straight lines.'],
    };
  }
  const otherLines = joinedLines.filter((line) => !isAlongLine(line, ring));
  const warnings =
    otherLines.length > 0
      ? ['the largest cut line became the outline, and the others internal lines.']
      : [];
  return { line: ring, otherLines, warnings };
}
