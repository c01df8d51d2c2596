import type { Icon } from 'iconsax-react-nativejs';
import CalendarEdit from 'iconsax-react-nativejs/dist/cjs/CalendarEdit';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Minus from 'iconsax-react-nativejs/dist/cjs/Minus';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import RecordCircle from 'iconsax-react-nativejs/dist/cjs/RecordCircle';
import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { DayStatus } from '../../domain/day/DayEntry';
import type { Tone } from '../../theme/palettes';

/** Each status and leave kind has an icon as well as a tone, so that colour is never the only cue. */
export const DAY_APPEARANCE: Record<DayStatus | 'leave' | 'recovery', { tone: Tone; icon: Icon }> =
  {
    empty: { tone: 'neutral', icon: RecordCircle },
    draft: { tone: 'warning', icon: Edit2 },
    checked: { tone: 'success', icon: TickCircle },
    leave: { tone: 'leave', icon: Sun1 },
    recovery: { tone: 'recovery', icon: Moon },
  };

export const TEMPLATE_ICONS = { dayType: CalendarEdit, shortcut: Flash };

export const DAY_OFF_ICON = Minus;
