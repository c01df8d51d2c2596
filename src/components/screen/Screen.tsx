import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/metrics';
import { ScreenFrame, type LoadableScreenProps } from './ScreenFrame';

/** A screen whose children scroll in one column and avoid the keyboard. */
export function Screen({
  children,
  ...frameProps
}: PropsWithChildren<LoadableScreenProps>): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ contentStyle, keyboardOffset, onScroll }) => (
        <KeyboardAwareScrollView
          onScroll={onScroll}
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gap } });
