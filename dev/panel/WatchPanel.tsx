import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeWatchBridge } from '../adapters/createFakeWatchBridge';
import { PanelSection } from './PanelSection';

export function WatchPanel({ watchBridge }: { watchBridge: FakeWatchBridge }): ReactElement {
  const stateJson = useSyncExternalStore(watchBridge.addStateListener, () => watchBridge.stateJson);

  return (
    <PanelSection title="Watch">
      {stateJson ? (
        <pre>{JSON.stringify(JSON.parse(stateJson), null, 2)}</pre>
      ) : (
        <p>Waiting for the phone.</p>
      )}
    </PanelSection>
  );
}
