import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import TickSquare from 'iconsax-react-nativejs/dist/cjs/TickSquare';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useIsActionRowTight } from '../../components/screen/useIsActionRowTight';
import { useLocalization } from '../../hooks/useLocalization';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SelectionMode } from './useDaySelection';

export function MonthActions({
  onChangeMode,
}: {
  onChangeMode: (mode: SelectionMode) => void;
}): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const usualWeek = useUsualWeek();
  const isActionRowTight = useIsActionRowTight([t('month.selectDays'), t('month.fill.action')]);

  function startFill(): void {
    onChangeMode('fill');
    if (!usualWeek.some(Boolean)) {
      navigation.navigate('UsualWeek');
    }
  }

  return (
    <>
      <Button
        label={t('month.selectDays')}
        icon={TickSquare}
        isIconOnly={isActionRowTight}
        onPress={() => onChangeMode('select')}
      />
      <Button label={t('month.fill.action')} icon={Magicpen} variant="accent" onPress={startFill} />
    </>
  );
}
