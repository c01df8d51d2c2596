import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { TIMING } from '../../theme/metrics';
import { useModalRegistration } from './ModalContext';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A bottom sheet. It stays mounted after `isOpen` turns false until it has slid out. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, isModal = true } = props;
  // The portal host sets no keys, so an overlay would inherit the state of one that unmounts.
  const portalKey = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useModalRegistration(isOpen && isModal);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    } else if (isMounted) {
      const timeout = setTimeout(() => setIsMounted(false), TIMING.duration);
      return () => clearTimeout(timeout);
    }
  }, [isOpen, isMounted]);

  return (
    isMounted && (
      <Portal>
        <SheetPanel key={portalKey} {...props} isModal={isModal} />
      </Portal>
    )
  );
}
