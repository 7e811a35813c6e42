import { screen } from '@testing-library/react-native';

import { chooseOption, fillFields, openTab, pressButton } from '../ui/userActions';

/** Check 2: style "Bodice" with piece "Front" through A(0,0), B(200,0) and C(200,300). */
export async function enterBodice() {
  await pressButton('New style');
  await fillFields({ 'Style name': 'Bodice' });
  await pressButton('Create style');
  await pressButton('Add piece');
  await fillFields({ 'Piece name': 'Front', 'Seam allowance (mm)': 10 });
  await pressButton('Create piece');
  await pressButton('Add point');
  for (const [x, y] of [
    [0, 0],
    [200, 0],
    [200, 300],
  ]) {
    await fillFields({ 'x (mm)': x, 'y (mm)': y });
    await pressButton('Save and add next');
  }
  await pressButton('Close');
  await pressButton('Save');
}

export async function addSize(name: string, step: number) {
  await openTab('Sizes');
  await pressButton('Add size');
  await fillFields({ 'Size name': name, Step: step });
  await pressButton('Save');
}

/** Check 3: dx = 5 on B, zero rules on A and C, and sizes S, M and L. */
export async function enterGradedBodice() {
  await enterBodice();
  await openTab('Rules');
  for (const [pointName, dx] of Object.entries({ A: 0, B: 5, C: 0 })) {
    await pressButton(`Front · ${pointName}`);
    await fillFields({
      'Rule name': `Rule ${pointName}`,
      'dx (mm per step)': dx,
      'dy (mm per step)': 0,
    });
    await pressButton('Save');
  }
  await addSize('S', -1);
  await addSize('M', 0);
  await addSize('L', 1);
}

export async function setSeamAllowance(text: string) {
  await openTab('Pieces');
  await pressButton('Front');
  await chooseOption('Details');
  await pressButton('Edit details');
  await fillFields({ 'Seam allowance (mm)': text });
  await pressButton('Save');
  await pressButton('Save');
}

/** Duplicates the open style, and moves point B of the copy to x = 250. */
export async function editRevisionCopy() {
  await pressButton('Style menu');
  await pressButton('Duplicate as revision');
  await pressButton('Bodice Rev 2');
  await pressButton('Front');
  await pressButton('Edit B');
  await fillFields({ 'x (mm)': 250 });
  await pressButton('Save');
  await screen.findByHintText('x 250, y 0');
  await pressButton('Save');
  await pressButton('Back');
}
