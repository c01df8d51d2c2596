import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastOptions } from '../../hooks/useToast';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { useBottomOffset } from '../screen/useBottomOffset';

/** Keeps the toast above the tab bar and the action row. */
const CONTROLS_HEIGHT = SIZE.tabBar + SIZE.button + 2 * SPACING.gap;

function ToastMessage({ kind, message, action }: ToastOptions): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  // The toast is dark in both colour schemes.
  const { success, danger } = PALETTES.dark.tones;

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row style={[styles.toast, !action && styles.passive]}>
      {kind === 'success' ? (
        <TickCircle size={20} variant="Bold" color={success.foreground} />
      ) : (
        <Warning2 size={20} variant="Bold" color={danger.foreground} />
      )}
      <AppText role="alert" variant="label" color={colors.inverseText} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="button" color={colors.inverseAccent}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={keyboardHeight + useBottomOffset() + CONTROLS_HEIGHT}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    maxWidth: '91%',
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.inverseHighlight,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: 14 },
  action: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingLeft: 10 },
}));
