import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Copy from 'iconsax-react-nativejs/dist/cjs/Copy';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { listTemplates } from '../../domain/day/DayTemplate';
import { copyDay } from '../../domain/day/editDay';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useLastWorkingDayQuery } from '../../redux/queries/dayQueries';
import { SPACING } from '../../theme/metrics';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';
import { useTemplateActions } from './useTemplateActions';

/** The one-tap ways to fill in a day. */
export function TemplateChips(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { date } = useOpenDay().storedDay;
  const { overwriteDay } = useDayEdit();
  const { selectTemplate, promptForDayType } = useTemplateActions();
  const dayTypeId = useEditValue(({ day }) => day.dayTypeId);
  const isEmpty = useEditValue(({ day }) => day.status === 'empty');
  const lastWorkingDay = getQueryData(useLastWorkingDayQuery(date, { skip: !isEmpty }));

  return (
    <ChipStrip label={t('day.templates')} parentPadding={SPACING.gutter}>
      {isEmpty && lastWorkingDay && (
        <Chip
          label={t('day.sameAsLastWorkingDay')}
          icon={Copy}
          onPress={() => overwriteDay(() => copyDay(lastWorkingDay, date))}
        />
      )}
      {listTemplates(catalog).map((template) => {
        const isShortcut = template.kind === 'shortcut';
        return (
          <Chip
            key={template.id}
            label={template.name}
            icon={isShortcut ? Flash : undefined}
            isSelected={isShortcut ? undefined : template.id === dayTypeId}
            onPress={() => selectTemplate(template)}
          />
        );
      })}
      {isEmpty ? (
        <Chip
          label={t('catalog.dayType.add')}
          icon={Add}
          onPress={() => navigation.navigate('DayTypeEditor', {})}
        />
      ) : (
        <Chip label={t('day.newDayType.action')} icon={Add} onPress={promptForDayType} />
      )}
    </ChipStrip>
  );
}
