import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useLocalization } from '../../hooks/useLocalization';

interface YearSwitcherProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearSwitcher({ year, onChange }: YearSwitcherProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={6}>
      <AppText role="heading" variant="figure" isTabular isFlexible>
        {year}
      </AppText>
      <IconButton
        icon={ArrowLeft2}
        label={t('visuals.year.previous')}
        onPress={() => onChange(year - 1)}
      />

      <IconButton
        icon={ArrowRight2}
        label={t('visuals.year.next')}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}
