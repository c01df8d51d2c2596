import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';

interface WatchNoticeProps {
  icon: Icon;
  message: string;
}

export function WatchNotice({ icon: NoticeIcon, message }: WatchNoticeProps): ReactElement {
  return (
    <div className="watch-notice">
      <span className="watch-icon">
        <NoticeIcon size={16} color="currentColor" />
      </span>
      {message}
    </div>
  );
}
