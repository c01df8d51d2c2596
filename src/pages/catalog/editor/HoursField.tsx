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
import { getUnusedColor } from '../../../domain/catalog/getUnusedColor';
import { sumHours } from '../../../domain/day/DayEntry';
import { useCatalog } from '../../../hooks/useCatalog';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import { addCategory } from '../../../services/catalog/addCatalogItems';
import { findTotalHoursError, parseHoursTexts, type DayTypeValues } from './dayTypeForm';

export function HoursField(): ReactNode {
  const localization = useLocalization();
  const { t, formatHours, formatPlainNumber } = localization;
  const { promptForName } = useDialogs();
  const createCategory = useService(addCategory);
  const { values, setFieldValue } = useFormikContext<DayTypeValues>();
  const categories = useCatalog().categories.filter(
    ({ id, kind, archived }) => kind === 'hours' && (!archived || id in values.hours),
  );
  const totalError = findTotalHoursError(values.hours, localization);

  function promptForCategory(): void {
    const color = getUnusedColor(categories, 'hours');
    promptForName({
      title: t('catalog.category.add'),
      label: t('catalog.name'),
      placeholder: t('catalog.category.placeholders.hours'),
      takenNames: categories.map(({ name }) => name),
      onSubmit: async (name) =>
        (await createCategory({ name, kind: 'hours', color, percentageField: null })).isSuccess,
    });
  }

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
