import type { StyleTree } from '@app-types/style';
import { describeItems } from '@utils/text';

import { createAsciiNames } from './asciiNames';

/** Sentences about what the receiver of a DXF of `tree` will find changed or missing. */
export function listExportNotices(tree: StyleTree): string[] {
  const { pieceNames, sizeNames } = createAsciiNames(tree);
  const asciiNames = [...pieceNames, ...sizeNames];
  const changes = [...tree.pieces, ...tree.sizes].flatMap(({ name }, index) =>
    name === asciiNames[index] ? [] : `${name} becomes ${asciiNames[index]}`,
  );
  const namesWithoutGrainline = tree.pieces
    .filter(({ grainline }) => !grainline)
    .map(({ name }) => name);
  return [
    ...describeItems('Factory CAD needs plain, distinct names', changes),
    ...describeItems('No grainline for the cutter to follow', namesWithoutGrainline),
  ];
}
