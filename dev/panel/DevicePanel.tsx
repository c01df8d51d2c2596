import { useEffect, useReducer, type ChangeEvent, type ReactElement } from 'react';
import type { BrowserAdapters } from '../adapters/browser/createBrowserAdapters';
import { PERMISSION_KINDS } from '../adapters/browser/createBrowserPermissions';
import { PanelSection } from './PanelSection';

export function DevicePanel({ adapters }: { adapters: BrowserAdapters }): ReactElement {
  const { camera, lifecycle, permissions } = adapters;
  const listDeniedKinds = (): string[] => PERMISSION_KINDS.filter(permissions.isDenied);
  const [deniedKinds, refreshDeniedKinds] = useReducer(listDeniedKinds, listDeniedKinds());
  useEffect(() => lifecycle.addListener('foreground', refreshDeniedKinds), [lifecycle]);

  function handleImageChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      camera.setImage(URL.createObjectURL(file));
    }
  }

  return (
    <PanelSection title="Phone">
      {PERMISSION_KINDS.map((kind) => (
        <label key={kind} className="panel-row">
          Deny {kind}
          <input
            type="checkbox"
            role="switch"
            checked={deniedKinds.includes(kind)}
            onChange={({ target }) => permissions.setDenied(kind, target.checked)}
          />
        </label>
      ))}
      <label className="panel-row">
        Camera image
        <input type="file" accept="image/*" onChange={handleImageChange} />
      </label>
    </PanelSection>
  );
}
