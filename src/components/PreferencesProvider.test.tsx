import { render } from '@testing-library/react-native';
import { createFakeAdapters } from '../../test/support/adapters/createFakeAdapters';
import { AdaptersContext } from '../hooks/useAdapters';
import { PreferencesProvider } from './PreferencesProvider';

it('passes each appearance on to the system UI', () => {
  const adapters = createFakeAdapters();
  const createTree = (appearance) => (
    <AdaptersContext value={adapters}>
      <PreferencesProvider language="en" appearance={appearance} />
    </AdaptersContext>
  );

  const { rerender } = render(createTree('dark'));
  rerender(createTree('system'));

  expect(adapters.systemUi.appearances).toEqual(['dark', 'system']);
});
