import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { useLocalization } from '../../hooks/useLocalization';
import { findEditError } from './dayEdit';
import { getEditedStatus, useEditValue } from './useDayEdit';

export function DayStatusBadge(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const status = useEditValue(({ baseDay, day }) => getEditedStatus(baseDay, day));
  const isInvalid = useEditValue((edit) => findEditError(edit, localization) !== undefined);
  return (
    <View accessible role="status">
      {isInvalid ? (
        <Badge label={t('day.notSaved')} tone="danger" icon={Warning2} />
      ) : (
        <Badge label={t(`common.dayStatus.${status}`)} {...DAY_APPEARANCE[status]} />
      )}
    </View>
  );
}
