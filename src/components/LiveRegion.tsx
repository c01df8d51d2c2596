import type { ComponentProps, ReactNode } from 'react';
import { Column } from './Stack';

/** Announces changes of its text. `Text` ignores `aria-live`, and so does a collapsed `View`. */
export function LiveRegion(props: ComponentProps<typeof Column>): ReactNode {
  return <Column {...props} aria-live="polite" collapsable={false} />;
}
