import { AppState } from 'react-native';

import { appLifecycle } from './lifecycle';

function collectForegroundStates(initialStatus, laterStatuses) {
  const foregroundStates = [];
  AppState.currentState = initialStatus;
  appLifecycle.subscribe(state => foregroundStates.push(state));
  const [, appStateListener] = AppState.addEventListener.mock.calls[0];
  laterStatuses.forEach(status => appStateListener(status));
  return foregroundStates;
}

it('reports the current state on subscription', () => {
  expect(collectForegroundStates('background', [])).toEqual([false]);
});

it('reports a move to the background and back', () => {
  const states = collectForegroundStates('active', ['inactive', 'background', 'active']);

  expect(states).toEqual([true, false, true]);
});

it('stays in the foreground while a system prompt is open', () => {
  expect(collectForegroundStates('active', ['inactive', 'active'])).toEqual([true]);
});
