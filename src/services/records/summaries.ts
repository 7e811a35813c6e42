import type { StyleSummary, StyleTree } from '@app-types/style';

export function summarizeStyle({ style, pieces }: StyleTree): StyleSummary {
  return { ...style, pieceCount: pieces.length };
}

/** The most recently edited style comes first. Ids decide between equal times. */
export function sortByLastEdit(summaries: readonly StyleSummary[]): StyleSummary[] {
  return [...summaries].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt) || (first.id < second.id ? -1 : 1),
  );
}
