import { useContext, type ReactNode } from 'react';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { SurfaceContext, useControlColor } from '../SurfaceContext';

export interface FieldProps {
  label: string;
  error?: string;
  /** A unit or an icon at the trailing edge. */
  accessory?: ReactNode;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The filled box and label that text fields and picker fields share. */
export function FieldFrame({
  label,
  error,
  accessory,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const isOnBackground = useContext(SurfaceContext) === 'background';
  const backgroundColor = useControlColor();
  return (
    <Row
      gap={6}
      style={[
        styles.frame,
        { backgroundColor },
        isOnBackground && styles.cardFrame,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
      ]}
    >
      <Column gap={1} isFlexible>
        <AppText aria-hidden variant="caption" tone="neutral">
          {label}
        </AppText>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: 56,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
  cardFrame: { paddingHorizontal: 14.5, paddingVertical: 9, borderRadius: RADIUS.card },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.tones.danger.foreground },
}));
