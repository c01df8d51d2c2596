import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface NamePromptOptions {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  /** Names that the dialog rejects as already in use. */
  takenNames?: string[];
  /** The dialog stays open with its text until this resolves with `true`. */
  onSubmit: (name: string) => Promise<boolean>;
}

export interface Dialogs {
  /** Resolves with whether the user confirmed. */
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  promptForName(options: NamePromptOptions): void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}
