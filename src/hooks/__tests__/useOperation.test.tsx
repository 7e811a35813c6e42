import { act, renderHook, screen, waitFor } from '@testing-library/react-native';

import OverlayStack from '@components/shared/overlays/OverlayStack';
import { openAppStores } from '@store/appStores';
import { createTestEnvironment } from '@test/ui/renderApp';
import { pressButton } from '@test/ui/userActions';
import type { Task } from '@utils/task';

import { AppContext } from '../useAppContext';
import { useOperation, type RunTask } from '../useOperation';

const OPTIONS = { title: 'Exporting', failureMessage: 'Export failed', isCancelable: true };

function* createEndlessTask(): Task<string> {
  while (true) yield 0.5;
}

/** Starts an operation under an overlay stack. The returned mock receives its result. */
async function startOperation(performWork: (runTask: RunTask) => Promise<string>) {
  const { dependencies } = createTestEnvironment();
  const stores = await openAppStores(dependencies);
  const { result } = await renderHook(useOperation, {
    wrapper: ({ children }) => (
      <AppContext value={{ ...stores, dependencies }}>
        <OverlayStack>{children}</OverlayStack>
      </AppContext>
    ),
  });
  const onResult = jest.fn();
  await act(async () => {
    result.current(OPTIONS, performWork).then(onResult);
  });
  return onResult;
}

describe('useOperation', () => {
  it('shows the progress of its task', async () => {
    const onResult = await startOperation((runTask) => runTask(createEndlessTask()));

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

    await pressButton('Cancel');
    await waitFor(() => expect(onResult).toHaveBeenCalled());
  });

  it('resolves to null after Cancel during a task', async () => {
    const onResult = await startOperation((runTask) => runTask(createEndlessTask()));

    await pressButton('Cancel');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(null));
  });

  it('resolves to null after Cancel during work outside a task', async () => {
    let finishWork: (result: string) => void;
    const work = new Promise<string>((resolve) => {
      finishWork = resolve;
    });
    const onResult = await startOperation(() => work);

    await pressButton('Cancel');
    await act(async () => finishWork('file'));

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(null));
  });
});
