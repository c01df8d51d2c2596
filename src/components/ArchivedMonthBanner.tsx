import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import type { ReactNode } from 'react';
import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { useExclusiveCallback } from '../hooks/useExclusiveCallback';
import { useIsMonthArchived } from '../hooks/useIsMonthArchived';
import { useLocalization } from '../hooks/useLocalization';
import { useReopenMonth } from '../hooks/useReopenMonth';
import { capitalizeFirstLetter } from '../i18n/capitalizeFirstLetter';
import { Banner } from './Banner';

interface ArchivedMonthBannerProps {
  month: IsoMonth;
  /** `false` on a screen that has a Reopen button of its own. */
  offersReopen?: boolean;
}

/** Explains why `month` is read-only. It renders nothing for an open month. */
export function ArchivedMonthBanner({
  month,
  offersReopen = true,
}: ArchivedMonthBannerProps): ReactNode {
  const { t, formatMonth } = useLocalization();
  const isArchived = useIsMonthArchived(month);
  const [handleReopen] = useExclusiveCallback(useReopenMonth(month));
  if (!isArchived) {
    return null;
  }
  const title = t('archives.banner.title', { month: formatMonth(month, 'withYear') });
  return (
    <Banner
      tone="leave"
      icon={Lock1}
      title={capitalizeFirstLetter(title)}
      message={t('archives.banner.message')}
      actionLabel={offersReopen ? t('archives.reopen.action') : undefined}
      onPress={offersReopen ? handleReopen : undefined}
    />
  );
}
