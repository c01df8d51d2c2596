import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DialogsContext, type Dialogs } from '../../hooks/useDialogs';
import { ConfirmDialog } from './ConfirmDialog';
import { NameDialog } from './NameDialog';

export function DialogsProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const dialogs = useMemo<Dialogs>(
    () => ({
      confirmAction: (options) =>
        new Promise((resolve) => {
          function handleResult(isConfirmed: boolean): void {
            setDialog(null);
            resolve(isConfirmed);
          }
          Keyboard.dismiss();
          setDialog(<ConfirmDialog {...options} onResult={handleResult} />);
        }),
      promptForName: (options) =>
        setDialog(<NameDialog {...options} onClose={() => setDialog(null)} />),
    }),
    [],
  );
  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog}
    </DialogsContext>
  );
}
