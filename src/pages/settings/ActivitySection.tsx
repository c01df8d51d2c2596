import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CATALOG_ICONS } from '../../components/catalogIcons';
import type { CategoryKind } from '../../domain/catalog/Category';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectSettings } from '../../redux/selectors';

function countVisibleItems(items: { archived: boolean }[]): number {
  return items.filter((item) => !item.archived).length;
}

export function ActivitySection(): ReactNode {
  const { t, formatNumber } = useLocalization();
  const navigation = useAppNavigation();
  const { catalog, weeklySchedule } = useAppSelector(selectSettings);
  const scheduledDayCount = weeklySchedule.templates.filter(Boolean).length;
  const catalogRows = [
    { type: 'dayType', routeName: 'DayTypes', itemCount: countVisibleItems(catalog.dayTypes) },
    { type: 'shortcut', routeName: 'Shortcuts', itemCount: catalog.shortcuts.length },
    { type: 'place', routeName: 'Places', itemCount: countVisibleItems(catalog.places) },
  ] as const;

  function countCategories(kind: CategoryKind): number {
    return countVisibleItems(catalog.categories.filter((category) => category.kind === kind));
  }

  return (
    <Section title={t('settings.home.activity')}>
      <ListCard>
        <ListRow
          icon={CATALOG_ICONS.category}
          title={t('catalog.category.title')}
          subtitle={t('settings.home.categoryCounts', {
            hoursCount: countCategories('hours'),
            expenseCount: countCategories('expense'),
          })}
          onPress={() => navigation.navigate('Categories')}
        />
        {catalogRows.map(({ type, routeName, itemCount }) => (
          <ListRow
            key={type}
            icon={CATALOG_ICONS[type]}
            title={t(`catalog.${type}.title`)}
            value={formatNumber(itemCount)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        <ListRow
          icon={Repeat}
          title={t('settings.home.usualWeek')}
          value={
            scheduledDayCount > 0
              ? t('settings.home.dayCount', { count: scheduledDayCount })
              : t('settings.notSet')
          }
          onPress={() => navigation.navigate('UsualWeek')}
        />
      </ListCard>
    </Section>
  );
}
