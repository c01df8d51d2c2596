import { useEffect, useEffectEvent } from 'react';
import type { LifecycleEvent } from '../infrastructure/device/lifecycle/Lifecycle';
import { useAdapters } from './useAdapters';

export function useLifecycleEvent(event: LifecycleEvent, listener: () => void): void {
  const { lifecycle } = useAdapters();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => lifecycle.addListener(event, () => handleEvent()), [lifecycle, event]);
}
