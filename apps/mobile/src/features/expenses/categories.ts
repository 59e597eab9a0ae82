import { listExpenseCategories } from '@pos/database';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../data';
import type { IconComponent, Option } from '../../ui';

/** An expense saves the English name, so that phones in different languages share one category. */
const PRESET_CATEGORIES = [
  { name: 'Rent', icon: Store },
  { name: 'Salary', icon: Users },
  { name: 'Electricity', icon: Zap },
  { name: 'Transport', icon: Truck },
  { name: 'Packing', icon: Package },
  { name: 'Tea and snacks', icon: Coffee },
  { name: 'Repairs', icon: Wrench },
  { name: 'Other', icon: Wallet },
] as const;

export const DEFAULT_CATEGORY = 'Other';

function findPreset(category: string) {
  return PRESET_CATEGORIES.find((preset) => preset.name === category);
}

export function getCategoryIcon(category: string): IconComponent {
  return findPreset(category)?.icon ?? Wallet;
}

/** Returns a function that translates a preset category, and leaves a typed one as it is. */
export function useFormatExpenseCategory(): (category: string) => string {
  const { t } = useTranslation('expenses');
  return (category) => {
    const preset = findPreset(category);
    return preset ? t(`categories.${preset.name}`) : category;
  };
}

/** Returns the presets, and then the categories that the shop has typed. */
export function useCategoryOptions(): Option<string>[] {
  const formatCategory = useFormatExpenseCategory();
  const usedCategories = useDatabaseQuery(['expenses', 'categories'], listExpenseCategories).data ?? [];
  const categories = new Set([...PRESET_CATEGORIES.map((preset) => preset.name), ...usedCategories]);
  return [...categories].map((value) => ({ value, label: formatCategory(value) }));
}
