import Briefcase from 'iconsax-react-nativejs/dist/cjs/Briefcase';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type { ReactElement } from 'react';
import type { WatchItem } from '../../../src/domain/watch/WatchState';

interface WatchItemButtonProps {
  item: WatchItem;
  onClick: () => void;
}

const ICONS = { work: Briefcase, leave: Sun1, recovery: Moon, shortcut: Flash };

export function WatchItemButton({ item, onClick }: WatchItemButtonProps): ReactElement {
  const ItemIcon = ICONS[item.icon];
  return (
    <button className="watch-item" onClick={onClick}>
      <span className="watch-icon" data-tone={item.icon}>
        <ItemIcon size={16} color="currentColor" />
      </span>
      <span>
        <strong>{item.title}</strong>
        <small>{item.summary}</small>
      </span>
    </button>
  );
}
