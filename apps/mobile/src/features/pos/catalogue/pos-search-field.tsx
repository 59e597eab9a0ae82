import { HARDWARE_SCANNER_SETTING } from '@pos/database';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSession, useSetting } from '../../../data';
import {
  SearchField,
  useColorSchemeName,
  useHasOpenOverlay,
  useIsNarrowScreen,
  type TextInputProps,
} from '../../../ui';

/** A hardware scanner types into the focused field, so with one this takes the focus back after each interruption. */
export function PosSearchField(props: Omit<TextInputProps, 'placeholder'>) {
  const { t } = useTranslation(['products', 'pos']);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const hasHardwareScanner = useSetting(HARDWARE_SCANNER_SETTING);
  const isLocked = useSession((session) => session.isLocked);
  const hasOpenOverlay = useHasOpenOverlay();
  const needsFocus = useIsFocused() && hasHardwareScanner && !isLocked && !hasOpenOverlay;
  useEffect(() => {
    if (needsFocus) inputRef.current?.focus();
  }, [needsFocus]);

  return (
    <SearchField
      ref={inputRef}
      flex={1}
      background={useColorSchemeName() === 'dark' ? 'background' : 'surface'}
      aria-label={t('searchPlaceholder')}
      placeholder={t(useIsNarrowScreen() ? 'pos:search' : 'searchPlaceholder')}
      selectTextOnFocus
      {...props}
    />
  );
}
