import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Column } from '../Stack';
import { DialogsProvider } from './DialogsProvider';
import { IsModalOpenContext, ModalContext } from './ModalContext';
import { ToastHost } from './ToastHost';

/** Draws sheets, dialogs and toasts above `children`. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  const changeModalCount = useCallback(
    (countChange: number) => setModalCount((count) => count + countChange),
    [],
  );
  return (
    <ModalContext value={changeModalCount}>
      {/* The host is inside DialogsProvider, so that the content of a sheet can open a dialog. */}
      <PortalProvider shouldAddRootHost={false}>
        <DialogsProvider>
          {/* Otherwise aria-hidden would create this native view and reparent every screen. */}
          <Column gap={0} isFlexible collapsable={false} aria-hidden={modalCount > 0}>
            <IsModalOpenContext value={modalCount > 0}>{children}</IsModalOpenContext>
          </Column>
          <PortalHost name="root" />
        </DialogsProvider>
      </PortalProvider>
      <ToastHost />
    </ModalContext>
  );
}
