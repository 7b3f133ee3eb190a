import type { ExpenseCategory } from '@locumfolio/domain';
import type { Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Car from 'lucide-react-native/icons/car';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Receipt from 'lucide-react-native/icons/receipt-pound-sterling';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { IconTile } from '../../ui';

const CATEGORY_TILES: Record<ExpenseCategory, { icon: LucideIcon; tone: Tone }> = {
  travel: { icon: Car, tone: 'warning' },
  indemnity: { icon: ShieldCheck, tone: 'info' },
  registration: { icon: BadgeCheck, tone: 'success' },
  equipment: { icon: Stethoscope, tone: 'primary' },
  training: { icon: GraduationCap, tone: 'danger' },
  other: { icon: Receipt, tone: 'neutral' },
};

export function CategoryTile({ category }: { category: ExpenseCategory }) {
  return <IconTile {...CATEGORY_TILES[category]} />;
}
