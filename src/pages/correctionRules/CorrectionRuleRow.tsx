import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { getCategoryIcon } from '../../components/receipt/getCategoryIcon';
import { findById } from '../../domain/catalog/Catalog';
import type { CorrectionRule } from '../../domain/receipt/CorrectionRule';
import { useCatalog } from '../../hooks/useCatalog';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { deleteCorrectionRule } from '../../services/receipts/correctionRules';

export function CorrectionRuleRow({ rule }: { rule: CorrectionRule }): ReactNode {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const deleteRule = useService(deleteCorrectionRule);
  const category = findById(useCatalog().categories, rule.categoryId);
  const merchant = rule.merchantFixed;
  const details = [category?.name, t('receipts.rules.hitCount', { count: rule.hits })];
  const subtitleLines = [
    details.filter(Boolean).join(' · '),
    t('receipts.rules.readAs', { pattern: rule.merchantPattern }),
  ];

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('receipts.rules.deleteTitle'),
      message: t('receipts.rules.deleteMessage', { merchant }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRule(rule.id);
    }
  }

  return (
    <ListRow
      icon={getCategoryIcon(rule.categoryId)}
      title={merchant}
      subtitle={subtitleLines.join('\n')}
      trailing={
        <IconButton
          icon={Trash}
          tone="danger"
          label={t('receipts.rules.delete', { merchant })}
          onPress={handleDelete}
        />
      }
    />
  );
}
