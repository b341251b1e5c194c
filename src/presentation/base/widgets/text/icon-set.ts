import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Beef from 'lucide-react-native/icons/beef';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Can from 'lucide-react-native/icons/can';
import Carrot from 'lucide-react-native/icons/carrot';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Crown from 'lucide-react-native/icons/crown';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import DoorOpen from 'lucide-react-native/icons/door-open';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Link from 'lucide-react-native/icons/link';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Milk from 'lucide-react-native/icons/milk';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Salad from 'lucide-react-native/icons/salad';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wheat from 'lucide-react-native/icons/wheat';
import X from 'lucide-react-native/icons/x';

/** Every icon of the app by its meaning. Each aisle has the icon of its own name. */
export const ICONS = {
  add: Plus,
  subtract: Minus,
  back: ArrowLeft,
  close: X,
  check: Check,
  next: ChevronRight,
  previous: ChevronLeft,
  up: ArrowUp,
  down: ArrowDown,
  more: EllipsisVertical,
  search: Search,
  settings: Settings,
  edit: Pencil,
  delete: Trash,
  warning: TriangleAlert,
  info: Info,
  success: CircleCheck,
  offline: CloudOff,
  sync: RefreshCw,
  sort: ArrowDownUp,
  show: Eye,
  hide: EyeOff,
  mail: Mail,
  password: KeyRound,
  signOut: LogOut,
  leave: DoorOpen,
  user: User,
  members: Users,
  invite: UserPlus,
  owner: Crown,
  share: Share2,
  link: Link,
  externalLink: ExternalLink,
  paste: ClipboardPaste,
  scan: ScanText,
  file: FileUp,
  camera: Camera,
  library: Images,
  recipes: BookOpen,
  basket: ShoppingBasket,
  plan: CalendarDays,
  addToPlan: CalendarPlus,
  pantry: Refrigerator,
  addToList: ListPlus,
  removeFromList: ListX,
  timer: Timer,
  pot: CookingPot,
  soup: Soup,
  salad: Salad,
  produce: Carrot,
  bakery: Croissant,
  dairy_eggs: Milk,
  meat_fish: Beef,
  dry_goods: Wheat,
  spices: Leaf,
  canned: Can,
  frozen: Snowflake,
  drinks: CupSoda,
  household: SprayCan,
  other: Package,
};

export type IconName = keyof typeof ICONS;
