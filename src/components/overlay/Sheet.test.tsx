import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeAdapters } from '../../../test/support/adapters/createFakeAdapters';
import { AdaptersContext } from '../../hooks/useAdapters';
import { TIMING } from '../../theme/metrics';
import { PreferencesProvider } from '../PreferencesProvider';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';

const ADAPTERS = createFakeAdapters();
const FRAME_DURATION_MS = 16;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTree(openTitle) {
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={ADAPTERS}>
        <PreferencesProvider language="en" appearance="light">
          <OverlayProvider>
            {['First', 'Second'].map((title) => (
              <Sheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
            ))}
          </OverlayProvider>
        </PreferencesProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}

function listOpenSheetViews() {
  return screen.getByLabelText(/^(First|Second)$/).findAllByType('View');
}

/** A sheet slides only after its views are measured, which Jest does not do. */
function reportLayout() {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  for (const view of listOpenSheetViews().filter(({ props }) => props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

/** Returns how far the open sheet is below its final position. */
function getSheetOffset() {
  // Reanimated's getAnimatedStyle throws on the undefined values in the library's styles.
  const [[{ translateY }]] = listOpenSheetViews()
    .map(({ props }) => props.jestAnimatedStyle?.value.transform)
    .filter(Boolean);
  return translateY;
}

async function renderFrames(durationMs, onFrame?) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
    onFrame?.();
  }
}

it('does not fall back to closed when the sheet before it finishes sliding out', async () => {
  render(createTree('First'));
  reportLayout();
  await renderFrames(2 * TIMING.duration);
  screen.rerender(createTree(null));
  await renderFrames(TIMING.duration / 2);
  const offsets = [];

  screen.rerender(createTree('Second'));
  reportLayout();
  await renderFrames(2 * TIMING.duration, () => offsets.push(getSheetOffset()));

  expect(offsets).toEqual([...offsets].sort((first, second) => second - first));
  expect(offsets.at(-1)).toBe(0);
});
