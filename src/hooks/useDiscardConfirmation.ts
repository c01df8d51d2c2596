import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs';
import { useLocalization } from './useLocalization';

/**
 * Asks before the screen closes while `hasUnsavedInput` is true. Returns `allowRemoval`, to call
 * before navigating away after a save or a deletion.
 */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): () => void {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
    }
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isRemovalAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}
