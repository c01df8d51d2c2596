import { EventEmitter } from 'expo';
import { createNativeWatchBridge } from './createNativeWatchBridge';

/** Registers a module where Expo's runtime installs the native ones. */
function installNativeModule(functions) {
  globalThis.expo.modules.WatchBridge = functions;
}

afterEach(() => {
  delete globalThis.expo.modules.WatchBridge;
});

describe('without the native module', () => {
  it('has an empty command queue', async () => {
    expect(await createNativeWatchBridge().getQueuedCommands()).toEqual([]);
  });

  it('accepts a state', async () => {
    await expect(createNativeWatchBridge().sendState('{}')).resolves.toBeUndefined();
  });

  it('returns a function that removes the command listener', () => {
    expect(createNativeWatchBridge().addCommandListener(jest.fn())).not.toThrow();
  });
});

describe('with the native module', () => {
  it('returns its queued commands', async () => {
    installNativeModule({ getQueuedCommands: async () => [{ id: 'command-1', json: '{}' }] });

    const commands = await createNativeWatchBridge().getQueuedCommands();

    expect(commands).toEqual([{ id: 'command-1', json: '{}' }]);
  });

  it('calls a command listener until it is removed', () => {
    const emitter = new EventEmitter();
    installNativeModule({ addListener: emitter.addListener.bind(emitter) });
    const listener = jest.fn();
    const removeListener = createNativeWatchBridge().addCommandListener(listener);

    emitter.emit('onCommandQueued');
    removeListener();
    emitter.emit('onCommandQueued');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
