import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLocalization } from '../../hooks/useLocalization';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SIZE, SPACING, TIMING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { SurfaceContext } from '../SurfaceContext';
import { useBottomOffset } from '../screen/useBottomOffset';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** When `false`, the screen above the sheet stays usable. */
  isModal?: boolean;
  /** The maximum height, as a fraction of the screen's. */
  maxHeightRatio?: number;
  /** Text fields belong in a dialog or a screen, which avoid the keyboard. */
  children: ReactNode;
}

// These three parts replace the library's, which expose untranslated labels to screen readers.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  isModal,
  maxHeightRatio = 0.82,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const paddingBottom = useBottomOffset();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen && isModal}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        animationConfigs={TIMING}
        enablePanDownToClose
        enableContentPanningGesture={false}
        backdropComponent={isModal ? SheetBackdrop : undefined}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
        style={{ marginHorizontal: Math.max(0, (frame.width - SIZE.maxContentWidth) / 2) }}
      >
        <BottomSheetView>
          <SurfaceContext value="card">
            <Column
              style={[styles.content, { maxHeight: frame.height * maxHeightRatio, paddingBottom }]}
            >
              <Row>
                <Column gap={0} isFlexible>
                  <AppText role="heading" variant="section">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="caption" tone="neutral">
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                {isModal && (
                  <IconButton
                    icon={CloseCircle}
                    label={t('common.actions.close')}
                    onPress={onClose}
                  />
                )}
              </Row>
              <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
              {Boolean(footer) && <ButtonRow>{footer}</ButtonRow>}
            </Column>
          </SurfaceContext>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: '0 -8px 28px rgba(20, 14, 8, 0.18)',
    pointerEvents: 'none',
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginVertical: 9,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: SPACING.gutter },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
}));
