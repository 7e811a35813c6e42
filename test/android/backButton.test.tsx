import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderPieceEditor } from '../ui/renderPieceEditor';
import { fillFields, findTab, pressButton } from '../ui/userActions';

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderDirtyPointSheet() {
  await renderPieceEditor();
  await pressButton('Edit B');
  await fillFields({ 'x (mm)': 123 });
}

describe("Android's back button", () => {
  it('closes a sheet but not the screen under it', async () => {
    await renderPieceEditor();
    await pressButton('Edit B');

    await pressBackButton();

    expect(screen.queryByLabelText('Point name')).toBeNull();
    expect(screen.getByRole('button', { name: 'Edit B' })).toBeOnTheScreen();
  });

  it('asks before it closes a sheet with unsaved text', async () => {
    await renderDirtyPointSheet();

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns from that question to the unsaved text', async () => {
    await renderDirtyPointSheet();
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByLabelText('x (mm)')).toHaveDisplayValue('123');
  });

  it('returns from the full-screen drawing to the point table', async () => {
    await renderPieceEditor();
    await pressButton('Fill the screen');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Edit B' })).toBeOnTheScreen();
  });

  it('closes the editor once the full-screen drawing is closed', async () => {
    await renderPieceEditor();
    await pressButton('Fill the screen');
    await pressBackButton();

    await pressBackButton();

    expect(await findTab('Pieces')).toBeSelected();
  });
});
