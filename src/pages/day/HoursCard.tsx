import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { ListCard } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { HoursStepper } from '../../components/form/HoursStepper';
import type { NamedCategory } from '../../domain/catalog/Category';
import { getCategoryHours } from '../../domain/day/editDay';
import { useCatalog } from '../../hooks/useCatalog';
import { useHoursCategoryPrompt } from '../../hooks/useHoursCategoryPrompt';
import { useLocalization } from '../../hooks/useLocalization';
import { HoursSummary } from './HoursSummary';
import { setHoursText } from './dayEdit';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

function CategoryRow({ category: { id, name, color } }: { category: NamedCategory }): ReactNode {
  const { formatPlainNumber } = useLocalization();
  const { isReadOnly } = useOpenDay();
  const { updateEdit } = useDayEdit();
  const text = useEditValue(
    ({ day, hoursTexts }) => hoursTexts[id] ?? formatPlainNumber(getCategoryHours(day.hours, id)),
  );
  const handleChangeText = useLatestCallback((newText: string) =>
    updateEdit((edit) => setHoursText(edit, id, newText)),
  );
  return (
    <HoursStepper
      name={name}
      color={color}
      text={text}
      isReadOnly={isReadOnly}
      onChangeText={handleChangeText}
    />
  );
}

export function HoursCard({ otherDaysHours }: { otherDaysHours: number }): ReactNode {
  const { t } = useLocalization();
  const catalog = useCatalog();
  const { isReadOnly } = useOpenDay();
  const promptForCategory = useHoursCategoryPrompt();
  // A hidden category keeps its row on a day that uses it.
  const categories = useEditValue(
    ({ day, hoursTexts }) =>
      catalog.categories.filter(
        ({ id, kind, archived }) =>
          kind === 'hours' &&
          (!archived || id in hoursTexts || getCategoryHours(day.hours, id) > 0),
      ),
    shallowEqual,
  );

  return (
    <ListCard>
      <HoursSummary
        categories={categories}
        otherDaysHours={otherDaysHours}
        onAddCategory={isReadOnly || categories.length === 0 ? undefined : promptForCategory}
      />
      {categories.map((category) => (
        <CategoryRow key={category.id} category={category} />
      ))}
      {!isReadOnly && categories.length === 0 && (
        <TextButton
          icon={Add}
          label={t('day.newCategory.firstAction')}
          onPress={promptForCategory}
        />
      )}
    </ListCard>
  );
}
