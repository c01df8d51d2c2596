import { AppState } from 'react-native';
import { createAppStateLifecycle } from './createAppStateLifecycle';

it.each([
  ['background', ['active', 'inactive'], 1],
  ['background', ['active', 'inactive', 'background'], 1],
  ['background', ['background', 'inactive', 'active'], 0],
  ['foreground', ['background', 'inactive', 'active'], 1],
  ['foreground', ['active', 'background'], 0],
  ['foreground', ['active', 'background', 'active', 'background', 'active'], 2],
])('reports %s for the states %j %i time(s)', (event, [initialState, ...states], expected) => {
  const listener = jest.fn();
  AppState.currentState = initialState;
  createAppStateLifecycle().addListener(event, listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(expected);
});
