import * as fc from 'fast-check';

import { insertCurvePoint, updateEdge } from '@services/editing/edges';
import { makeBaseSize } from '@services/editing/makeBase';
import { createMarking, saveMarking } from '@services/editing/markings';
import { deletePiece, duplicatePiece, savePiece, transformPiece } from '@services/editing/pieces';
import {
  deletePoint,
  insertPoint,
  movePoint,
  reorderPoint,
  setNotch,
} from '@services/editing/points';
import { applyRuleToPoints, removeRule } from '@services/editing/rules';
import { deleteSize, replaceSizes } from '@services/editing/sizes';
import { updateStyle } from '@services/editing/treeUpdates';
import { rotateQuarterTurn } from '@services/geometry/vectors';
import { createPoint } from '@services/records/factories';
import { loadExampleStyle } from '@services/styleFile/example';
import { getCyclicItem } from '@utils/arrays';

import { buildRule, createTestId } from '../builders';
import { openSqliteRepositories } from '../sqlite';
import { EDIT_TIME, insertStyles, openStores } from '../stores';

const example = updateStyle(loadExampleStyle(), { updatedAt: EDIT_TIME });

/** Each edit takes the tree with one of its pieces, points and sizes, and a position. */
const EDITS = {
  rename: ({ tree, position }) => updateStyle(tree, { name: `Dress ${position.xMm}` }),
  duplicatePiece: ({ tree, piece }) => duplicatePiece(tree, piece, createTestId),
  deletePiece: ({ tree, piece }) => (tree.pieces.length > 1 ? deletePiece(tree, piece) : tree),
  turnPiece: ({ tree, piece }) => savePiece(tree, transformPiece(piece, rotateQuarterTurn)),
  insertPoint: ({ tree, piece, point, position }) =>
    savePiece(
      tree,
      insertPoint(
        piece,
        createPoint({ id: createTestId(), name: createTestId(), ...position }),
        point.id,
      ),
    ),
  movePoint: ({ tree, piece, point, position }) =>
    savePiece(tree, movePoint(piece, point.id, position)),
  reorderPoint: ({ tree, piece, point }) =>
    savePiece(tree, reorderPoint(piece, piece.points.indexOf(point), 0)),
  deletePoint: ({ tree, piece, point }) =>
    piece.points.length > 1 ? deletePoint(tree, piece.id, point.id) : tree,
  curveEdge: ({ tree, piece, position }) =>
    savePiece(tree, updateEdge(piece, 0, { curvePoints: insertCurvePoint(piece, 0, position) })),
  setNotch: ({ tree, piece, point }) =>
    savePiece(tree, setNotch(piece, point.id, { id: createTestId(), type: 'double', label: null })),
  addMarking: ({ tree, piece, position }) =>
    savePiece(
      tree,
      saveMarking(piece, createMarking(piece, 'drillHole', [position], createTestId)),
    ),
  applyRule: ({ tree, point, position }) =>
    applyRuleToPoints(tree, buildRule(position.xMm), new Set([point.id]), createTestId),
  removeRule: ({ tree, piece, point }) => removeRule(tree, piece.id, point.id),
  deleteSize: ({ tree, size }) => (tree.sizes.length > 1 ? deleteSize(tree, size.id) : tree),
  replaceSizes: ({ tree }) => replaceSizes(tree, example.sizes, createTestId),
  makeBase: ({ tree, size }) => makeBaseSize(tree, size),
  deleteSeam: ({ tree }) => ({ ...tree, seamPairs: tree.seamPairs.slice(1) }),
};

const coordinates = fc.integer({ min: -99, max: 99 });
const editSequences = fc.array(
  fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    index: fc.nat(1000),
    position: fc.record({ xMm: coordinates, yMm: coordinates }, { noNullPrototype: true }),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

async function applyEdits(editSequence) {
  const repositories = await openSqliteRepositories();
  insertStyles(repositories, [example]);
  const { getState } = (await openStores(repositories)).openStyleStore;
  getState().loadStyle(example.style.id);
  for (const { editName, index, position } of editSequence) {
    getState().applyEdit((tree) => {
      const piece = getCyclicItem(tree.pieces, index);
      return EDITS[editName]({
        tree,
        piece,
        position,
        point: getCyclicItem(piece.points, index),
        size: getCyclicItem(tree.sizes, index),
      });
    });
  }
  return { getState, loadStoredTree: () => repositories.styles.loadStyleTree(example.style.id) };
}

describe('a sequence of random edits', () => {
  it('leaves the original content in the store and in SQLite once it is all undone', async () => {
    const property = fc.asyncProperty(editSequences, async (editSequence) => {
      const { getState, loadStoredTree } = await applyEdits(editSequence);

      while (getState().undoStack.length > 0) getState().undoEdit();

      expect(getState().tree).toEqual(example);
      expect(loadStoredTree()).toEqual(example);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('leaves the edited content in SQLite once it is all undone and redone', async () => {
    const property = fc.asyncProperty(editSequences, async (editSequence) => {
      const { getState, loadStoredTree } = await applyEdits(editSequence);
      const editedTree = getState().tree;

      while (getState().undoStack.length > 0) getState().undoEdit();
      while (getState().redoStack.length > 0) getState().redoEdit();

      expect(loadStoredTree()).toEqual(editedTree);
    });
    await fc.assert(property, { seed: 2, numRuns: 20 });
  });
});
