import { useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { FieldError } from '../../../components/form/FieldError';
import { HoursStepper } from '../../../components/form/HoursStepper';
import { sumHours } from '../../../domain/day/DayEntry';
import { useCatalog } from '../../../hooks/useCatalog';
import { useHoursCategoryPrompt } from '../../../hooks/useHoursCategoryPrompt';
import { useLocalization } from '../../../hooks/useLocalization';
import { findTotalHoursError, parseHoursTexts, type DayTypeValues } from './dayTypeForm';

export function HoursField(): ReactNode {
  const localization = useLocalization();
  const { t, formatHours, formatPlainNumber } = localization;
  const promptForCategory = useHoursCategoryPrompt();
  const { values, setFieldValue } = useFormikContext<DayTypeValues>();
  const categories = useCatalog().categories.filter(
    ({ id, kind, archived }) => kind === 'hours' && (!archived || id in values.hours),
  );
  const totalError = findTotalHoursError(values.hours, localization);

  return (
    <View>
      <ListCard>
        <ListRow
          title={t('catalog.dayType.hours')}
          trailing={
            <AppText variant="section" tone={totalError ? 'danger' : undefined} isTabular>
              {formatHours(sumHours(parseHoursTexts(values.hours)))}
            </AppText>
          }
        />
        {categories.map(({ id, name, color }) => (
          <HoursStepper
            key={id}
            name={name}
            color={color}
            text={values.hours[id] ?? formatPlainNumber(0)}
            onChangeText={(text) => setFieldValue(`hours.${id}`, text)}
          />
        ))}
        <TextButton icon={Add} label={t('catalog.category.add')} onPress={promptForCategory} />
      </ListCard>
      <FieldError message={totalError} />
    </View>
  );
}
