import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/screen/BackHeader';
import { ListScreen } from '../../components/screen/ListScreen';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { useCorrectionRulesQuery } from '../../redux/queries/receiptQueries';
import { CorrectionRuleRow } from './CorrectionRuleRow';

export function CorrectionRulesScreen(): ReactNode {
  const { t } = useLocalization();
  const rules = getQueryData(useCorrectionRulesQuery());
  const header = <BackHeader title={t('receipts.rules.title')} />;

  if (!rules?.length) {
    return (
      <Screen header={header} isLoading={!rules}>
        {rules && (
          <EmptyState
            icon={Magicpen}
            title={t('receipts.rules.emptyTitle')}
            message={t('receipts.rules.emptyMessage')}
          />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      data={rules}
      keyExtractor={(rule) => rule.id}
      ListHeaderComponent={
        <AppText tone="neutral" style={styles.explanation}>
          {t('receipts.rules.explanation')}
        </AppText>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} itemCount={rules.length}>
          <CorrectionRuleRow rule={item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ explanation: { marginHorizontal: 6, marginBottom: 14 } });
