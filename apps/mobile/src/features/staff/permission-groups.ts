import type { AssignablePermission } from '@pos/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '../../ui';

export const PERMISSION_GROUPS = ['counter', 'sensitive', 'management'] as const;

export const PERMISSION_DISPLAY: Record<
  AssignablePermission,
  { group: (typeof PERMISSION_GROUPS)[number]; icon: IconComponent }
> = {
  sell: { group: 'counter', icon: ReceiptText },
  addCustomers: { group: 'counter', icon: UserPlus },
  collectPayments: { group: 'counter', icon: HandCoins },
  createReturns: { group: 'counter', icon: Undo2 },
  viewCosts: { group: 'sensitive', icon: Eye },
  overridePrices: { group: 'sensitive', icon: IndianRupee },
  giveLargeDiscounts: { group: 'sensitive', icon: BadgePercent },
  cancelRecords: { group: 'sensitive', icon: Ban },
  viewReports: { group: 'sensitive', icon: ChartColumn },
  changeSettings: { group: 'sensitive', icon: Settings },
  deleteRecords: { group: 'sensitive', icon: Trash },
  manageProducts: { group: 'management', icon: Package },
  manageStock: { group: 'management', icon: Boxes },
  manageParties: { group: 'management', icon: Users },
  managePurchases: { group: 'management', icon: Truck },
  manageExpenses: { group: 'management', icon: Wallet },
  sendReminders: { group: 'management', icon: MessageCircle },
};
