import { computeWinding } from '@services/geometry/polygons';
import { findSignificantIndexes } from '@services/geometry/simplify';
import { findIntervalIndex, getCyclicItem, groupBy } from '@utils/arrays';

import { alignLandmarks } from './alignLandmarks';
import { type MeasuredPolyline, measurePolyline } from './measurePolyline';
import type { GradedPolyline, Polyline, Vertex } from './types';

const MIN_VERTEX_SPACING_MM = 0.08;

/** Converts arc lengths between the sample size and one other size of a line. */
interface SizeMapping {
  readonly size: MeasuredPolyline;
  mapToSize(sampleDistanceMm: number): number;
  mapToSample(sizeDistanceMm: number): number;
}

/**
 * Finds each vertex of `sample` in sizes that have vertices of their own: corners and notches are
 * paired, and the vertices between them keep their fraction of the arc length. Where a size has a
 * detail that this would miss by more than `toleranceMm`, the sample gains a vertex for it.
 */
export function matchSizes(
  sample: Polyline,
  sizes: readonly Polyline[],
  toleranceMm: number,
): GradedPolyline {
  const measuredSample = measurePolyline(sample);
  const mappings = sizes.map((size) => createMapping(measuredSample, size));
  const { vertices, distancesMm } = mappings.reduce(
    (line, mapping) => addMissingVertices(line, mapping, toleranceMm),
    measuredSample,
  );
  const positionsBySize = mappings.map(({ size, mapToSize }) =>
    vertices.map((_, index) => size.getPosition(mapToSize(distancesMm[index]))),
  );
  return { vertices, isClosed: sample.isClosed, positionsBySize, toleranceMm };
}

function createMapping(sample: MeasuredPolyline, { vertices }: Polyline): SizeMapping {
  const { isClosed } = sample;
  const isReversed = isClosed && computeWinding(vertices) !== computeWinding(sample.vertices);
  const size = measurePolyline({
    vertices: isReversed ? [...vertices].reverse() : vertices,
    isClosed,
  });
  const { sampleDistancesMm, sizeDistancesMm } = alignLandmarks(sample, size);
  return {
    size,
    mapToSize: createInterpolation(sampleDistancesMm, sizeDistancesMm, isClosed),
    mapToSample: createInterpolation(sizeDistancesMm, sampleDistancesMm, isClosed),
  };
}

/** The piecewise linear function through the given values, which wraps around on a closed line. */
function createInterpolation(
  inputs: readonly number[],
  outputs: readonly number[],
  isClosed: boolean,
): (input: number) => number {
  const inputPeriod = inputs[inputs.length - 1] - inputs[0];
  const outputPeriod = outputs[outputs.length - 1] - outputs[0];
  return (input) => {
    const unwrappedInput = input < inputs[0] ? input + inputPeriod : input;
    const index = findIntervalIndex(inputs, unwrappedInput);
    const interval = inputs[index + 1] - inputs[index];
    const fraction = interval > 0 ? (unwrappedInput - inputs[index]) / interval : 0;
    const output = outputs[index] + fraction * (outputs[index + 1] - outputs[index]);
    return isClosed && output >= outputPeriod ? output - outputPeriod : output;
  };
}

function addMissingVertices(
  sample: MeasuredPolyline,
  { size, mapToSize, mapToSample }: SizeMapping,
  toleranceMm: number,
): MeasuredPolyline {
  if (sample.vertices.length === 1) return sample;
  const candidatesBySegment = groupBy(
    size.vertices
      .map((vertex, index) => ({ vertex, distanceMm: mapToSample(size.distancesMm[index]) }))
      .sort((first, second) => first.distanceMm - second.distanceMm),
    ({ distanceMm }) => findIntervalIndex(sample.distancesMm, distanceMm),
  );

  const vertices: Vertex[] = [];
  sample.vertices.forEach((start, index) => {
    vertices.push(start);
    let previousMm = sample.distancesMm[index];
    const endMm = sample.distancesMm[index + 1];
    function hasMinSpacing({ distanceMm }: { distanceMm: number }): boolean {
      return Math.min(distanceMm - previousMm, endMm - distanceMm) >= MIN_VERTEX_SPACING_MM;
    }
    const candidates = candidatesBySegment.get(index)?.filter(hasMinSpacing);
    if (!candidates?.length) return;

    const sizeSpan = [
      size.getPosition(mapToSize(previousMm)),
      ...candidates.map(({ vertex }) => vertex),
      size.getPosition(mapToSize(endMm)),
    ];
    const isStraight = start.isCorner && getCyclicItem(sample.vertices, index + 1).isCorner;
    for (const spanIndex of findSignificantIndexes(sizeSpan, toleranceMm).slice(1, -1)) {
      const candidate = candidates[spanIndex - 1];
      if (!hasMinSpacing(candidate)) continue;
      const { xMm, yMm } = sample.getPosition(candidate.distanceMm);
      vertices.push({ xMm, yMm, isCorner: isStraight || candidate.vertex.isCorner });
      previousMm = candidate.distanceMm;
    }
  });
  return vertices.length === sample.vertices.length
    ? sample
    : measurePolyline({ vertices, isClosed: sample.isClosed });
}
