import type { ReactElement } from 'react';
import type { PreviewApi } from '../preview/PreviewApi';
import { DevicePanel } from './DevicePanel';
import { NotificationPanel } from './NotificationPanel';
import { PanelSection } from './PanelSection';
import { SyncPanel } from './SyncPanel';
import { WatchPanel } from './WatchPanel';

export function DevelopmentPanel({ api }: { api: PreviewApi }): ReactElement {
  return (
    <aside className="panel" aria-label="Development panel">
      <header>
        <h1>Mensio preview</h1>
        <p>The real app on a simulated phone. Its data stays in this browser.</p>
      </header>
      <PanelSection title="Data">
        <div className="panel-actions">
          <button className="panel-primary" onClick={() => api.loadDataSet('sample')}>
            Load sample data
          </button>
          <button onClick={() => api.loadDataSet('empty')}>Reset</button>
        </div>
      </PanelSection>
      <DevicePanel adapters={api.adapters} />
      <SyncPanel onFaultChange={api.setSyncFault} />
      <NotificationPanel notifications={api.adapters.notifications} />
      <WatchPanel watchBridge={api.adapters.watchBridge} />
    </aside>
  );
}
