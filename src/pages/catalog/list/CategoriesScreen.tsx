import { useState, type ReactNode } from 'react';
import { ColorDot } from '../../../components/ColorDot';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { CategoryKind } from '../../../domain/catalog/Category';
import { useCatalog } from '../../../hooks/useCatalog';
import { useCurrentMonth } from '../../../hooks/useCurrentMonth';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRatePeriod } from '../../../hooks/useRatePeriod';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { CatalogListScreen } from './CatalogListScreen';

const CATEGORY_KINDS: CategoryKind[] = ['hours', 'expense'];

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const { t, formatPercentage } = useLocalization();
  const { categories } = useCatalog();
  const ratePeriod = useRatePeriod(useCurrentMonth());
  const [kind, setKind] = useState<CategoryKind>('hours');
  const items = categories
    .filter((category) => category.kind === kind)
    .map(({ id, name, archived, color, percentageField }) => ({
      id,
      name,
      archived,
      summary: percentageField
        ? t('catalog.category.claimedShare', {
            percentage: formatPercentage(ratePeriod[percentageField]),
          })
        : undefined,
      leading: <ColorDot color={color} size={16} />,
    }));

  return (
    <CatalogListScreen
      type="category"
      items={items}
      emptyTitle={t(`catalog.category.emptyTitles.${kind}`)}
      onOpenEditor={(id) => navigation.navigate('CategoryEditor', { id, kind })}
    >
      <SegmentedControl
        label={t('catalog.category.kind')}
        options={CATEGORY_KINDS.map((value) => ({
          value,
          label: t(`catalog.category.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </CatalogListScreen>
  );
}
