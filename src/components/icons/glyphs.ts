import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EnvelopeIcon } from 'phosphor-react-native/src/icons/Envelope';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FilmSlateIcon } from 'phosphor-react-native/src/icons/FilmSlate';
import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MicrophoneStageIcon } from 'phosphor-react-native/src/icons/MicrophoneStage';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SortAscendingIcon } from 'phosphor-react-native/src/icons/SortAscending';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TelevisionSimpleIcon } from 'phosphor-react-native/src/icons/TelevisionSimple';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { VinylRecordIcon } from 'phosphor-react-native/src/icons/VinylRecord';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

/** Arrows, checks and crosses, drawn with the `bold` weight. All other glyphs use `fill`. */
export const LINE_GLYPHS = {
  back: CaretLeftIcon,
  block: ProhibitIcon,
  check: CheckIcon,
  checkAll: ChecksIcon,
  chevronDown: CaretDownIcon,
  chevronRight: CaretRightIcon,
  close: XIcon,
  externalLink: ArrowUpRightIcon,
  history: ClockCounterClockwiseIcon,
  infinity: InfinityIcon,
  link: LinkIcon,
  list: ListBulletsIcon,
  minus: MinusIcon,
  more: DotsThreeIcon,
  plus: PlusIcon,
  refresh: ArrowsClockwiseIcon,
  search: MagnifyingGlassIcon,
  share: ExportIcon,
  signOut: SignOutIcon,
  sort: SortAscendingIcon,
  unlink: LinkBreakIcon,
};

export const GLYPHS = {
  ...LINE_GLYPHS,
  author: PenNibIcon,
  bell: BellRingingIcon,
  bellOff: BellSlashIcon,
  book: BookOpenIcon,
  brief: SunHorizonIcon,
  calendar: CalendarDotsIcon,
  calendarCancel: CalendarXIcon,
  calendarCheck: CalendarCheckIcon,
  camera: CameraIcon,
  checkCircle: CheckCircleIcon,
  clear: XCircleIcon,
  clock: ClockIcon,
  compass: CompassIcon,
  copy: CopyIcon,
  delay: ClockCountdownIcon,
  document: FileTextIcon,
  edit: PencilSimpleIcon,
  email: EnvelopeIcon,
  event: TicketIcon,
  eye: EyeIcon,
  eyeOff: EyeSlashIcon,
  feed: ChatsCircleIcon,
  game: GameControllerIcon,
  globe: GlobeHemisphereWestIcon,
  grid: SquaresFourIcon,
  headphones: HeadphonesIcon,
  heart: HeartIcon,
  house: HouseIcon,
  import: TrayArrowDownIcon,
  info: InfoIcon,
  locate: NavigationArrowIcon,
  lock: LockSimpleIcon,
  mapPin: MapPinIcon,
  megaphone: MegaphoneIcon,
  microphone: MicrophoneStageIcon,
  movie: FilmSlateIcon,
  music: VinylRecordIcon,
  news: NewspaperIcon,
  offline: CloudSlashIcon,
  play: PlayIcon,
  playCircle: PlayCircleIcon,
  qrCode: QrCodeIcon,
  question: QuestionIcon,
  scan: ScanIcon,
  send: PaperPlaneTiltIcon,
  settings: GearSixIcon,
  shop: ShoppingBagIcon,
  star: StarIcon,
  timer: TimerIcon,
  trash: TrashIcon,
  tv: TelevisionSimpleIcon,
  user: UserIcon,
  userMinus: UserMinusIcon,
  userPlus: UserPlusIcon,
  users: UsersIcon,
  warning: WarningCircleIcon,
};
