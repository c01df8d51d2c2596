import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../AppText';

/** Shows `message` under a field and announces it. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" tone="danger" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginHorizontal: 2, marginVertical: 5 } });
