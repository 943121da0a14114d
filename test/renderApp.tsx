import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/rootStack';

import { createTestContext, type TestSetup } from './createTestContext';
import type { Route } from './route';

/** Lets pending promises and the renders that follow them finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function simulateForeground(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

/** Renders the whole app on real SQLite, then opens `route`. */
export async function renderApp({ route, ...setup }: TestSetup & { route?: Route } = {}) {
  jest.mocked(AppState.addEventListener).mockClear();
  const testContext = await createTestContext(setup);
  const user = userEvent.setup();

  render(<App services={testContext.services} />);
  await flushUpdates();
  if (route) {
    await waitFor(() => {
      if (!navigationRef.isReady()) throw new Error('navigationRef is not ready');
    });
    await act(async () => navigationRef.dispatch(CommonActions.navigate(route[0], route[1])));
    await flushUpdates();
  }

  return {
    ...testContext,
    user,
    async press(name: string | RegExp, role = 'button') {
      await user.press(await screen.findByRole(role, { name }));
      await flushUpdates();
    },
    /** Replaces the text of the input labelled `label`. */
    async fill(label: string, text: string) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
      await flushUpdates();
    },
  };
}
