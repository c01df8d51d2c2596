import type { Icon } from 'iconsax-react-nativejs';
import Book1 from 'iconsax-react-nativejs/dist/cjs/Book1';
import Bus from 'iconsax-react-nativejs/dist/cjs/Bus';
import Coffee from 'iconsax-react-nativejs/dist/cjs/Coffee';
import Monitor from 'iconsax-react-nativejs/dist/cjs/Monitor';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import Teacher from 'iconsax-react-nativejs/dist/cjs/Teacher';

const BUILT_IN_ICONS: Record<string, Icon> = {
  books: Book1,
  readingCourses: Teacher,
  equipment: Monitor,
  travel: Bus,
  meals: Coffee,
};

export function getCategoryIcon(categoryId: string): Icon {
  return BUILT_IN_ICONS[categoryId] ?? Tag;
}
