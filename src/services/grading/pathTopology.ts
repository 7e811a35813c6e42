import type { Point } from '@app-types/style';
import { memoizeByIdentity } from '@utils/memoize';

/** The structure of a path, which is the same in every size. A node is a point or a curve point. */
interface PathTopology {
  readonly nodeCount: number;
  readonly pointNodeIndexes: readonly number[];
  /** The node indexes of each span that has a smooth node, with the corners at both of its ends. */
  readonly curvedSpans: readonly (readonly number[])[];
  /** True for a closed path without a corner. Its only span then lists each node once. */
  readonly isPeriodic: boolean;
}

export const getPathTopology = memoizeByIdentity(
  (points: readonly Point[], isClosed: boolean): PathTopology => {
    const pointNodeIndexes: number[] = [];
    const cornerIndexes: number[] = [];
    let nodeCount = 0;
    function addNode(isCorner: boolean): void {
      if (isCorner) cornerIndexes.push(nodeCount);
      nodeCount += 1;
    }

    points.forEach((point, index) => {
      const isOpenStart = !isClosed && index === 0;
      const isOpenEnd = !isClosed && index === points.length - 1;
      pointNodeIndexes.push(nodeCount);
      addNode(point.kind !== 'smooth' || isOpenStart || isOpenEnd);
      if (isOpenEnd) return;
      point.edgeToNext.curvePoints.forEach((curvePoint) => addNode(curvePoint.isCorner === true));
    });

    function listSpanIndexes(startIndex: number, endIndex: number): number[] {
      return Array.from(
        { length: endIndex - startIndex + 1 },
        (_, offset) => (startIndex + offset) % nodeCount,
      );
    }

    const isPeriodic = cornerIndexes.length === 0 && nodeCount >= 3;
    const curvedSpans = isPeriodic ? [listSpanIndexes(0, nodeCount - 1)] : [];
    cornerIndexes.forEach((startIndex, index) => {
      const endIndex = cornerIndexes[index + 1] ?? cornerIndexes[0] + nodeCount;
      if (endIndex - startIndex > 1) curvedSpans.push(listSpanIndexes(startIndex, endIndex));
    });
    return { nodeCount, pointNodeIndexes, curvedSpans, isPeriodic };
  },
);
