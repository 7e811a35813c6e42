import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderPieceEditor } from '../ui/renderPieceEditor';
import { pressButton } from '../ui/userActions';

async function renderFocusedField() {
  await renderPieceEditor();
  await pressButton('Edit B');
  await fireEvent(screen.getByLabelText('x (mm)'), 'focus');
}

async function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  await act(async () => DeviceEventEmitter.emit(eventName));
}

function queryDoneButton() {
  return screen.queryByRole('button', { name: 'Hide keyboard' });
}

describe('the keyboard bar', () => {
  it('appears when a field takes the focus', async () => {
    await renderFocusedField();

    expect(queryDoneButton()).toBeOnTheScreen();
  });

  it('disappears when the back button hides the keyboard and the field keeps the focus', async () => {
    await renderFocusedField();

    await emitKeyboardEvent('keyboardDidHide');

    expect(queryDoneButton()).toBeNull();
  });

  it('returns when the keyboard opens again without a focus event', async () => {
    await renderFocusedField();
    await emitKeyboardEvent('keyboardDidHide');

    await emitKeyboardEvent('keyboardDidShow');

    expect(queryDoneButton()).toBeOnTheScreen();
  });
});
