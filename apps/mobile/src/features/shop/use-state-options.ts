import { formatState, STATE_CODES } from '@pos/domain';
import { useLanguage } from '../../i18n/use-language';
import type { Option } from '../../ui';

/** Returns the states in the order of their names. */
export function useStateOptions(): Option<string>[] {
  const language = useLanguage();
  const options = STATE_CODES.map((stateCode) => ({ value: stateCode, label: formatState(stateCode, language) }));
  return options.sort((a, b) => (a.label < b.label ? -1 : 1));
}
