// The package index would add every Iconsax icon (5 MB) to the bundle, so each is imported by file.
import Add from "iconsax-react-native/dist/cjs/Add";
import Archive from "iconsax-react-native/dist/cjs/Archive";
import ArrowCircleUp2 from "iconsax-react-native/dist/cjs/ArrowCircleUp2";
import ArrowCircleRight2 from "iconsax-react-native/dist/cjs/ArrowCircleRight2";
import ArrowDown2 from "iconsax-react-native/dist/cjs/ArrowDown2";
import ArrowLeft2 from "iconsax-react-native/dist/cjs/ArrowLeft2";
import ArrowRight from "iconsax-react-native/dist/cjs/ArrowRight";
import ArrowRight2 from "iconsax-react-native/dist/cjs/ArrowRight2";
import ArrowUp2 from "iconsax-react-native/dist/cjs/ArrowUp2";
import Briefcase from "iconsax-react-native/dist/cjs/Briefcase";
import Buildings from "iconsax-react-native/dist/cjs/Buildings";
import Calendar from "iconsax-react-native/dist/cjs/Calendar";
import Camera from "iconsax-react-native/dist/cjs/Camera";
import CameraSlash from "iconsax-react-native/dist/cjs/CameraSlash";
import Category from "iconsax-react-native/dist/cjs/Category";
import Chart from "iconsax-react-native/dist/cjs/Chart";
import ClipboardText from "iconsax-react-native/dist/cjs/ClipboardText";
import ClipboardTick from "iconsax-react-native/dist/cjs/ClipboardTick";
import Clock from "iconsax-react-native/dist/cjs/Clock";
import CloseCircle from "iconsax-react-native/dist/cjs/CloseCircle";
import CloudChange from "iconsax-react-native/dist/cjs/CloudChange";
import CloudCross from "iconsax-react-native/dist/cjs/CloudCross";
import Copy from "iconsax-react-native/dist/cjs/Copy";
import Cpu from "iconsax-react-native/dist/cjs/Cpu";
import Crown from "iconsax-react-native/dist/cjs/Crown";
import Danger from "iconsax-react-native/dist/cjs/Danger";
import DocumentDownload from "iconsax-react-native/dist/cjs/DocumentDownload";
import DocumentText from "iconsax-react-native/dist/cjs/DocumentText";
import DocumentUpload from "iconsax-react-native/dist/cjs/DocumentUpload";
import Edit2 from "iconsax-react-native/dist/cjs/Edit2";
import ExportSquare from "iconsax-react-native/dist/cjs/ExportSquare";
import Eye from "iconsax-react-native/dist/cjs/Eye";
import EyeSlash from "iconsax-react-native/dist/cjs/EyeSlash";
import Filter from "iconsax-react-native/dist/cjs/Filter";
import FingerScan from "iconsax-react-native/dist/cjs/FingerScan";
import Flag from "iconsax-react-native/dist/cjs/Flag";
import Flash from "iconsax-react-native/dist/cjs/Flash";
import Forbidden2 from "iconsax-react-native/dist/cjs/Forbidden2";
import Gallery from "iconsax-react-native/dist/cjs/Gallery";
import GalleryAdd from "iconsax-react-native/dist/cjs/GalleryAdd";
import GallerySlash from "iconsax-react-native/dist/cjs/GallerySlash";
import Hierarchy from "iconsax-react-native/dist/cjs/Hierarchy";
import InfoCircle from "iconsax-react-native/dist/cjs/InfoCircle";
import Key from "iconsax-react-native/dist/cjs/Key";
import Layer from "iconsax-react-native/dist/cjs/Layer";
import Link from "iconsax-react-native/dist/cjs/Link";
import Lock from "iconsax-react-native/dist/cjs/Lock";
import LoginCurve from "iconsax-react-native/dist/cjs/LoginCurve";
import Logout from "iconsax-react-native/dist/cjs/Logout";
import Maximize4 from "iconsax-react-native/dist/cjs/Maximize4";
import MessageQuestion from "iconsax-react-native/dist/cjs/MessageQuestion";
import MessageText from "iconsax-react-native/dist/cjs/MessageText";
import Minus from "iconsax-react-native/dist/cjs/Minus";
import Mobile from "iconsax-react-native/dist/cjs/Mobile";
import Monitor from "iconsax-react-native/dist/cjs/Monitor";
import Moon from "iconsax-react-native/dist/cjs/Moon";
import More from "iconsax-react-native/dist/cjs/More";
import People from "iconsax-react-native/dist/cjs/People";
import Profile2User from "iconsax-react-native/dist/cjs/Profile2User";
import Record from "iconsax-react-native/dist/cjs/Record";
import RecordCircle from "iconsax-react-native/dist/cjs/RecordCircle";
import Refresh from "iconsax-react-native/dist/cjs/Refresh";
import RotateLeft from "iconsax-react-native/dist/cjs/RotateLeft";
import SearchNormal1 from "iconsax-react-native/dist/cjs/SearchNormal1";
import SearchZoomIn from "iconsax-react-native/dist/cjs/SearchZoomIn";
import SearchZoomOut from "iconsax-react-native/dist/cjs/SearchZoomOut";
import Send2 from "iconsax-react-native/dist/cjs/Send2";
import Setting2 from "iconsax-react-native/dist/cjs/Setting2";
import Shield from "iconsax-react-native/dist/cjs/Shield";
import ShieldCross from "iconsax-react-native/dist/cjs/ShieldCross";
import ShieldSearch from "iconsax-react-native/dist/cjs/ShieldSearch";
import ShieldTick from "iconsax-react-native/dist/cjs/ShieldTick";
import Sms from "iconsax-react-native/dist/cjs/Sms";
import Sun1 from "iconsax-react-native/dist/cjs/Sun1";
import Tag from "iconsax-react-native/dist/cjs/Tag";
import TaskSquare from "iconsax-react-native/dist/cjs/TaskSquare";
import TickCircle from "iconsax-react-native/dist/cjs/TickCircle";
import TickSquare from "iconsax-react-native/dist/cjs/TickSquare";
import Trash from "iconsax-react-native/dist/cjs/Trash";
import User from "iconsax-react-native/dist/cjs/User";
import UserAdd from "iconsax-react-native/dist/cjs/UserAdd";
import UserEdit from "iconsax-react-native/dist/cjs/UserEdit";
import UserRemove from "iconsax-react-native/dist/cjs/UserRemove";
import UserTick from "iconsax-react-native/dist/cjs/UserTick";
import Warning2 from "iconsax-react-native/dist/cjs/Warning2";

export const ICONS = {
  Add,
  Archive,
  ArrowCircleUp2,
  ArrowCircleRight2,
  ArrowDown2,
  ArrowLeft2,
  ArrowRight,
  ArrowRight2,
  ArrowUp2,
  Briefcase,
  Buildings,
  Calendar,
  Camera,
  CameraSlash,
  Category,
  Chart,
  ClipboardText,
  ClipboardTick,
  Clock,
  CloseCircle,
  CloudChange,
  CloudCross,
  Copy,
  Cpu,
  Crown,
  Danger,
  DocumentDownload,
  DocumentText,
  DocumentUpload,
  Edit2,
  ExportSquare,
  Eye,
  EyeSlash,
  Filter,
  FingerScan,
  Flag,
  Flash,
  Forbidden2,
  Gallery,
  GalleryAdd,
  GallerySlash,
  Hierarchy,
  InfoCircle,
  Key,
  Layer,
  Link,
  Lock,
  LoginCurve,
  Logout,
  Maximize4,
  MessageQuestion,
  MessageText,
  Minus,
  Mobile,
  Monitor,
  Moon,
  More,
  People,
  Profile2User,
  Record,
  RecordCircle,
  Refresh,
  RotateLeft,
  SearchNormal1,
  SearchZoomIn,
  SearchZoomOut,
  Send2,
  Setting2,
  Shield,
  ShieldCross,
  ShieldSearch,
  ShieldTick,
  Sms,
  Sun1,
  Tag,
  TaskSquare,
  TickCircle,
  TickSquare,
  Trash,
  User,
  UserAdd,
  UserEdit,
  UserRemove,
  UserTick,
  Warning2,
};

export type IconName = keyof typeof ICONS;
