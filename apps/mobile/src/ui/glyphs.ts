import ArrowLeft from "lucide-react-native/icons/arrow-left";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Building from "lucide-react-native/icons/building";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eraser from "lucide-react-native/icons/eraser";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import File from "lucide-react-native/icons/file";
import FileText from "lucide-react-native/icons/file-text";
import IdCard from "lucide-react-native/icons/id-card";
import Image from "lucide-react-native/icons/image";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Minus from "lucide-react-native/icons/minus";
import Newspaper from "lucide-react-native/icons/newspaper";
import Paperclip from "lucide-react-native/icons/paperclip";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import PhoneOff from "lucide-react-native/icons/phone-off";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import Presentation from "lucide-react-native/icons/presentation";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScreenShare from "lucide-react-native/icons/screen-share";
import ScreenShareOff from "lucide-react-native/icons/screen-share-off";
import Search from "lucide-react-native/icons/search";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import Server from "lucide-react-native/icons/server";
import Settings from "lucide-react-native/icons/settings";
import Smartphone from "lucide-react-native/icons/smartphone";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Ticket from "lucide-react-native/icons/ticket";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import Volume2 from "lucide-react-native/icons/volume-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";

/** Lucide icons under their own names, imported singly: the whole set weighs megabytes. */
export const glyphs = {
  "arrow-left": ArrowLeft,
  "badge-check": BadgeCheck,
  bell: Bell,
  "bell-off": BellOff,
  building: Building,
  calendar: Calendar,
  "calendar-days": CalendarDays,
  "calendar-plus": CalendarPlus,
  camera: Camera,
  check: Check,
  "check-check": CheckCheck,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  clock: Clock,
  copy: Copy,
  download: Download,
  ellipsis: Ellipsis,
  eraser: Eraser,
  eye: Eye,
  "eye-off": EyeOff,
  file: File,
  "file-text": FileText,
  "id-card": IdCard,
  image: Image,
  info: Info,
  "key-round": KeyRound,
  link: Link,
  lock: Lock,
  "log-out": LogOut,
  mail: Mail,
  "maximize-2": Maximize2,
  "message-circle": MessageCircle,
  mic: Mic,
  "mic-off": MicOff,
  minus: Minus,
  newspaper: Newspaper,
  paperclip: Paperclip,
  pencil: Pencil,
  phone: Phone,
  "phone-off": PhoneOff,
  pin: Pin,
  plus: Plus,
  presentation: Presentation,
  reply: Reply,
  "rotate-cw": RotateCw,
  "screen-share": ScreenShare,
  "screen-share-off": ScreenShareOff,
  search: Search,
  "send-horizontal": SendHorizontal,
  server: Server,
  settings: Settings,
  smartphone: Smartphone,
  square: Square,
  "square-check": SquareCheck,
  "switch-camera": SwitchCamera,
  ticket: Ticket,
  trash: Trash,
  "triangle-alert": TriangleAlert,
  user: User,
  "user-plus": UserPlus,
  "user-x": UserX,
  users: Users,
  video: Video,
  "video-off": VideoOff,
  "volume-2": Volume2,
  "wifi-off": WifiOff,
  x: X,
  "zoom-in": ZoomIn,
  "zoom-out": ZoomOut,
};
