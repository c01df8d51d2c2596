import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import type { ReactNode } from 'react';
import { useLocalization } from '../hooks/useLocalization';
import { EmptyState } from './EmptyState';

export function UnsupportedReport(): ReactNode {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon={Lock1}
      tone="warning"
      title={t('archives.unsupportedTitle')}
      message={t('export.errors.unsupportedSnapshot')}
    />
  );
}
