import { useState, type ReactElement } from 'react';
import { SYNC_FAULTS, type SyncFault } from '../sync/SyncFault';
import { PanelSection } from './PanelSection';

const FAULT_LABELS: Record<SyncFault, string> = {
  none: 'None',
  delay: 'Delay',
  error: 'Error',
  refusal: 'Refusal',
};

interface SyncPanelProps {
  onFaultChange: (fault: SyncFault) => Promise<void>;
}

export function SyncPanel({ onFaultChange }: SyncPanelProps): ReactElement {
  const [selectedFault, setSelectedFault] = useState<SyncFault>('none');

  async function selectFault(fault: SyncFault): Promise<void> {
    await onFaultChange(fault);
    setSelectedFault(fault);
  }

  return (
    <PanelSection title="Sync fault">
      <div className="panel-actions">
        {SYNC_FAULTS.map((fault) => (
          <button
            key={fault}
            aria-pressed={fault === selectedFault}
            onClick={() => selectFault(fault)}
          >
            {FAULT_LABELS[fault]}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
