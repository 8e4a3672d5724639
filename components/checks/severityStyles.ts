import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { Severity } from '@/lib/checks/rule';
import type { Tone } from '@/theme/colors';

export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon: LucideIcon }> = {
  danger: { tone: 'danger', icon: Zap },
  caution: { tone: 'caution', icon: TriangleAlert },
  note: { tone: 'neutral', icon: Info },
};
