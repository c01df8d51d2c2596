import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

interface EmptyChartCardProps {
  title: string;
  icon: Icon;
  message: string;
}

export function EmptyChartCard({ title, icon, message }: EmptyChartCardProps): ReactNode {
  return (
    <Card accessible>
      <ListRow icon={icon} title={title} subtitle={message} />
    </Card>
  );
}
