import Graph from 'iconsax-react-nativejs/dist/cjs/Graph';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { TextButton } from '../../../components/TextButton';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CategoryBars } from './CategoryBars';

export function ReportHoursCard({ report }: { report: MonthlyReport }): ReactNode {
  const { t, formatHours } = useLocalization();
  const navigation = useAppNavigation();
  const { month, hoursByCategory, totalHours } = report;
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText variant="section">{formatHours(totalHours)}</AppText>
        <TextButton
          icon={Graph}
          label={t('preview.seeVisuals')}
          onPress={() => navigation.navigate('Visuals', { month })}
        />
      </Row>
      {hoursByCategory.length > 0 ? (
        <CategoryBars
          categories={hoursByCategory.map((category) => ({ ...category, value: category.hours }))}
          total={totalHours}
          formatValue={formatHours}
        />
      ) : (
        <AppText tone="neutral">{t('preview.noHours')}</AppText>
      )}
    </Card>
  );
}

// The touch target of the text button supplies the rest of the spacing.
const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 4 } });
