import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';

const icons: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

/** Draws the icons that Paper and its pickers ask for by Material name. */
export function paperIcon(icon: {
  name: string;
  size: number;
  color?: string;
}) {
  const Icon = icons[icon.name] ?? Calendar;
  return <Icon size={icon.size} color={icon.color} />;
}
