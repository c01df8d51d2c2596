import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { TickedRing, type RingSegment } from '../../components/TickedRing';
import { LanguageGrid } from '../../components/pickers/LanguageGrid';
import { Screen } from '../../components/screen/Screen';
import type { ScreenChromeProps } from '../../components/screen/ScreenFrame';
import { CATEGORY_COLORS } from '../../domain/catalog/Category';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/useTheme';
import { ReturningUserSheet } from './ReturningUserSheet';

const LOGO_SEGMENTS: RingSegment[] = [
  { key: 'first', color: CATEGORY_COLORS[0], fraction: 0.55 },
  { key: 'second', color: CATEGORY_COLORS[1], fraction: 0.22 },
  { key: 'third', color: CATEGORY_COLORS[2], fraction: 0.14 },
  { key: 'fourth', color: CATEGORY_COLORS[3], fraction: 0.09 },
];
const MIN_TALL_SCREEN_HEIGHT = 760;

export function WelcomeStep(chromeProps: ScreenChromeProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isTallScreen = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const ringSize = isTallScreen ? 176 : 92;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen {...chromeProps}>
      <Column
        gap={isTallScreen ? 22 : 10}
        align="center"
        justify="center"
        style={styles.introduction}
      >
        <TickedRing size={ringSize} segments={LOGO_SEGMENTS}>
          <CalendarTick size={ringSize / 3} variant="Bulk" color={colors.brand} />
        </TickedRing>
        <Column gap={8}>
          <AppText role="heading" variant={isTallScreen ? 'headline' : 'figure'} align="center">
            {t('onboarding.title')}
          </AppText>
          <AppText tone="neutral" align="center">
            {t('onboarding.subtitle')}
          </AppText>
        </Column>
      </Column>
      <Section title={t('common.language')}>
        <LanguageGrid />
      </Section>
      <Row justify="center">
        <TextButton label={t('onboarding.returning.action')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      <ReturningUserSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1, paddingHorizontal: 12 } });
