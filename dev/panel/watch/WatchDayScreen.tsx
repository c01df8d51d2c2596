import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import type { DayTemplate } from '../../../src/domain/day/DayTemplate';
import type { WatchDay, WatchItem, WatchState } from '../../../src/domain/watch/WatchState';
import { WatchDaySummary } from './WatchDaySummary';
import { WatchItemButton } from './WatchItemButton';
import { WatchNotice } from './WatchNotice';

interface WatchDayScreenProps {
  state: WatchState;
  day: WatchDay;
  isPending: boolean;
  onApply: (template: DayTemplate) => void;
}

export function WatchDayScreen({
  state,
  day,
  isPending,
  onApply,
}: WatchDayScreenProps): ReactElement {
  const { labels, sections } = state;
  const [unconfirmedItem, setUnconfirmedItem] = useState<WatchItem | null>(null);

  function applyItem(item: WatchItem): void {
    setUnconfirmedItem(null);
    onApply(item.template);
  }

  function selectItem(item: WatchItem): void {
    if (day.status === 'empty' && !isPending) {
      applyItem(item);
    } else {
      setUnconfirmedItem(item);
    }
  }

  function renderSections(): ReactNode {
    if (day.isReadOnly) {
      return <WatchNotice icon={Lock1} message={labels.readOnlyMessage} />;
    }
    if (sections.length === 0) {
      return <WatchNotice icon={CalendarAdd} message={labels.emptyMessage} />;
    }
    return sections.map(({ title, items }) => (
      <Fragment key={title}>
        <h4>{title}</h4>
        {items.map((item) => (
          <WatchItemButton key={item.template.id} item={item} onClick={() => selectItem(item)} />
        ))}
      </Fragment>
    ));
  }

  if (unconfirmedItem) {
    return (
      <>
        <div className="watch-notice">
          <strong>{labels.replaceTitle}</strong>
          {unconfirmedItem.title}
        </div>
        <button className="watch-replace" onClick={() => applyItem(unconfirmedItem)}>
          {labels.replaceAction}
        </button>
        <button onClick={() => setUnconfirmedItem(null)}>{labels.cancelAction}</button>
      </>
    );
  }

  return (
    <>
      <h3>{day.title}</h3>
      <WatchDaySummary day={day} pendingLabel={isPending ? labels.pending : undefined} />
      {renderSections()}
    </>
  );
}
