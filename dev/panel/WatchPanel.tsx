import { randomUUID } from 'expo-crypto';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import type { IsoDate } from '../../src/domain/calendar/IsoDate';
import type { DayTemplate } from '../../src/domain/day/DayTemplate';
import type { WatchCommand } from '../../src/domain/watch/WatchCommand';
import type { WatchState } from '../../src/domain/watch/WatchState';
import type { FakeWatchBridge } from '../adapters/createFakeWatchBridge';
import { PanelSection } from './PanelSection';
import { WatchDayScreen } from './watch/WatchDayScreen';
import { WatchNotice } from './watch/WatchNotice';
import './watch/watch.css';

/** Displays the state that the watchOS app receives, and sends the same commands. */
export function WatchPanel({ watchBridge }: { watchBridge: FakeWatchBridge }): ReactElement {
  const stateJson = useSyncExternalStore(watchBridge.addStateListener, () => watchBridge.stateJson);
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const [pendingCommands, setPendingCommands] = useState<WatchCommand[]>([]);
  const state: WatchState | null = stateJson === null ? null : JSON.parse(stateJson);
  const today = state?.days[0];

  function deliverCommand(command: WatchCommand): void {
    watchBridge.queueCommand({ id: command.id, json: JSON.stringify(command) });
  }

  function sendCommand(template: DayTemplate, date: IsoDate): void {
    const command = { id: randomUUID(), date, tapTime: Date.now(), template };
    if (isOutOfRange) {
      setPendingCommands([...pendingCommands, command]);
    } else {
      deliverCommand(command);
    }
  }

  function toggleRange(): void {
    pendingCommands.forEach(deliverCommand);
    setPendingCommands([]);
    setIsOutOfRange(!isOutOfRange);
  }

  return (
    <PanelSection title="Watch">
      <div className="watch" role="group" aria-label="Watch face">
        {state && today ? (
          <WatchDayScreen
            state={state}
            day={today}
            isPending={pendingCommands.some((command) => command.date === today.date)}
            onApply={(template) => sendCommand(template, today.date)}
          />
        ) : (
          <WatchNotice icon={Mobile} message="Open Mensio on your iPhone to get started." />
        )}
      </div>
      <label className="panel-row">
        Phone out of range
        <input type="checkbox" role="switch" checked={isOutOfRange} onChange={toggleRange} />
      </label>
    </PanelSection>
  );
}
