import { buildTriangleStyle } from '../builders';
import { renderWorkspace } from './renderApp';
import { pressButton } from './userActions';

/** Opens the editor of the first piece of `tree`. */
export async function renderPieceEditor(tree = buildTriangleStyle()) {
  const environment = await renderWorkspace(tree);
  await pressButton(tree.pieces[0].name);
  const loadStoredPiece = () => environment.loadStoredTree().pieces[0];
  return {
    ...environment,
    loadStoredPiece,
    listStoredPoints: () =>
      loadStoredPiece().points.map(({ name, xMm, yMm }) => `${name}(${xMm},${yMm})`),
  };
}
