import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { useLocalization } from '../../../hooks/useLocalization';
import type { ChartEntry } from './ChartEntry';

export interface ChartProps<Entry = ChartEntry> {
  title: string;
  total: string;
  entries: Entry[];
}

/** A card that screen readers read as one image, described by all of its values. */
export function ChartCard({
  title,
  total,
  entries,
  children,
}: PropsWithChildren<ChartProps>): ReactNode {
  const { t } = useLocalization();
  const descriptions = entries.map(({ name, valueText }) =>
    t('visuals.entry', { name, value: valueText }),
  );
  const summary = t('visuals.summary', { title, total, entries: descriptions.join('; ') });
  return (
    <Card accessible role="img" aria-label={summary}>
      {children}
    </Card>
  );
}
