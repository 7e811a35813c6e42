import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TAB_ROLE } from '@navigation/WorkspaceTabBar';

import type { FakeFiles } from '../fakes/fakeFiles';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function chooseOption(name: string | RegExp) {
  await pressControl('radio', name);
}

export async function openTab(name: string) {
  await pressControl(TAB_ROLE, name);
}

export function findTab(name: string) {
  return screen.findByRole(TAB_ROLE, { name });
}

/** Delivers two presses before React renders, as a busy JavaScript thread would. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    button.props.onClick({});
    button.props.onClick({});
  });
}

/** Replaces the text of each field, by label. */
export async function fillFields(textsByLabel: Record<string, string | number>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), String(text));
  }
}

/** Chooses from a `PickerField` through the native picker of the current platform. */
export async function pickOption(fieldLabel: string, optionLabel: string) {
  if (Platform.OS === 'android') {
    const picker = screen.getByLabelText(fieldLabel);
    const position = picker.props.items.findIndex((item) => item.label === optionLabel);
    await fireEvent(picker, 'select', { nativeEvent: { position } });
    return;
  }
  await pressButton(fieldLabel);
  const wheel = screen.getByLabelText(`${fieldLabel} options`);
  const newIndex = wheel.props.items.findIndex((item) => item.label === optionLabel);
  await fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await pressButton('Done');
}

export async function runAudit() {
  await openTab('Audit & Export');
  await pressButton('Run audit');
  await screen.findByText(/checks pass$/);
}

export async function waitForSharedFile(files: FakeFiles) {
  await waitFor(() => expect(files.sharedFiles).not.toHaveLength(0));
  return files.sharedFiles[files.sharedFiles.length - 1];
}
