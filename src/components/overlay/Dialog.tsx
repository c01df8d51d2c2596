import { Portal } from '@gorhom/portal';
import { BlurView } from 'expo-blur';
import { useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Stack';
import { useModalRegistration } from './ModalContext';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Rendered through a portal, which updates late: keep a text field's state inside `children`. */
  children: ReactNode;
}

const FADE_DURATION_MS = 140;

/** A modal card that is open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The portal host sets no keys, so an overlay would inherit the state of one that unmounts.
  const portalKey = useId();
  useModalRegistration(true);
  useBackButton(true, onClose);
  return (
    <Portal>
      <Animated.View
        key={portalKey}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <BlurView intensity={12} tint="dark" style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <Card style={[styles.card, { marginBottom: insets.bottom }]}>
              <Column gap={6}>
                <AppText role="heading" variant="section">
                  {title}
                </AppText>
                {message !== undefined && <AppText tone="neutral">{message}</AppText>}
              </Column>
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 22 },
  card: { width: '100%', maxWidth: 400, gap: 16, padding: 20, boxShadow: FLOATING_SHADOW },
}));
