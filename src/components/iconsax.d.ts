// Icons are imported one by one, because the package's index module holds all 1,000 of them.
declare module 'iconsax-react-nativejs/dist/cjs/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
