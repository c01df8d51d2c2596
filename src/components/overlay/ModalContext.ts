import { createContext, useContext, useEffect } from 'react';

/** Adds its argument to the number of open modal overlays. */
export const ModalContext = createContext<(countChange: number) => void>(() => undefined);

export const IsModalOpenContext = createContext(false);

/** Hides the screens from screen readers while `isActive`. Android ignores `aria-modal`. */
export function useModalRegistration(isActive: boolean): void {
  const changeModalCount = useContext(ModalContext);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    changeModalCount(1);
    return () => changeModalCount(-1);
  }, [changeModalCount, isActive]);
}
