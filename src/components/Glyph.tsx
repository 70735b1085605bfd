import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Diamond from 'lucide-react-native/icons/diamond';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/theme';
import { useColors } from '@/theme/useColors';

const GLYPHS = {
  account: User,
  add: Plus,
  addFile: FilePlus,
  back: ChevronLeft,
  book: BookOpen,
  camera: Camera,
  check: Check,
  close: X,
  copy: Copy,
  counts: Footprints,
  delete: Trash2,
  down: ChevronDown,
  download: Download,
  draw: PenLine,
  edit: Pencil,
  field: Columns3,
  fit: Scan,
  flip: ArrowUpDown,
  follow: LocateFixed,
  forward: ChevronRight,
  info: Info,
  key: KeyRound,
  link: Link,
  loop: Repeat,
  members: Users,
  midway: Diamond,
  minus: Minus,
  more: Ellipsis,
  music: Music,
  notes: NotebookPen,
  offline: CloudOff,
  pause: Pause,
  picture: Image,
  play: Play,
  preferences: SlidersHorizontal,
  renew: RefreshCw,
  sets: ListOrdered,
  settings: Settings,
  share: Share,
  sheet: List,
  signOut: LogOut,
  tempo: Gauge,
  timer: Timer,
  undo: Undo2,
  up: ChevronUp,
  upload: CloudUpload,
  views: LayoutTemplate,
  waiting: Hourglass,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};
export type GlyphName = keyof typeof GLYPHS;

type Props = { name: GlyphName; tone?: ColorRole; size?: number };

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });

export const Glyph = memo(({ name, tone = 'ink', size = 22 }: Props) => {
  const Drawing = GLYPHS[name];
  const color = useColors()[tone];
  const solid = name === 'play' || name === 'pause';
  return (
    <Drawing
      size={size}
      color={color}
      fill={solid ? color : 'none'}
      style={styles.glyph}
      aria-hidden
    />
  );
});
