import type { DocumentSummary } from '@pos/database';
import { isBillType, isOverdue, type BusinessDate, type DocumentType } from '@pos/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconComponent, Tone } from '../../ui';

export const DOCUMENT_ICONS: Record<DocumentType, IconComponent> = {
  invoice: ReceiptText,
  quotation: FileText,
  return: Undo2,
  creditNote: FileMinus,
  purchaseOrder: ClipboardList,
  purchase: Truck,
  purchaseReturn: PackageMinus,
};

export const STATUS_TONES = {
  paid: 'success',
  unpaid: 'warning',
  partPaid: 'warning',
  overdue: 'error',
  converted: 'primary',
  final: 'neutral',
  cancelled: 'neutral',
} satisfies Record<string, Tone>;

export function getDisplayStatus(summary: DocumentSummary, today: BusinessDate): keyof typeof STATUS_TONES {
  if (isOverdue(summary, today)) return 'overdue';
  return summary.status === 'final' && isBillType(summary.type) ? 'unpaid' : summary.status;
}
