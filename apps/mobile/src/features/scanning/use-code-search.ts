import { findProductsByCode, HARDWARE_SCANNER_SETTING } from '@pos/database';
import { isNumericBarcode } from '@pos/domain';
import { useRef, useState } from 'react';
import { Keyboard, type TextInputSubmitEditingEvent } from 'react-native';
import { useDeviceContext, useSetting } from '../../data';
import { useSnackbar } from '../../ui';
import { useCodeLookup, type CodeLookupOptions } from './use-code-lookup';

/**
 * Holds the text of a search box that also serves a hardware scanner, which types a code and presses Enter.
 * Spread `searchProps` on the `SearchField`, and render `choiceSheet`.
 */
export function useCodeSearch(options: CodeLookupOptions) {
  const [searchText, setSearchText] = useState('');
  const [isTextSelected, setIsTextSelected] = useState(false);
  const hasHardwareScanner = useSetting(HARDWARE_SCANNER_SETTING);
  const { executor } = useDeviceContext().database;
  const { showError } = useSnackbar();
  const { lookUpCode, handleMatches, choiceSheet } = useCodeLookup(options);
  // A fast scanner types its next code before the box is cleared, so the text can start with an earlier one.
  const submittedTextRef = useRef('');

  function handleChangeText(text: string) {
    if (!text.startsWith(submittedTextRef.current)) submittedTextRef.current = '';
    setSearchText(text);
    setIsTextSelected(false);
  }

  /** Makes the next word or code replace the text. Until then, its results stay. */
  function selectSearchText() {
    setIsTextSelected(searchText !== '');
  }

  async function submitText(text: string) {
    const earlierText = text.startsWith(submittedTextRef.current) ? submittedTextRef.current : '';
    const code = (text.slice(earlierText.length) || text).trim();
    submittedTextRef.current = text;
    const products = await findProductsByCode(executor, code);
    if (products.length > 0 || isNumericBarcode(code)) {
      setSearchText((currentText) => (currentText === text ? '' : currentText));
      handleMatches(code, products);
    } else {
      submittedTextRef.current = '';
      // Dismissing the keyboard also removes the focus, without which the next scan is lost.
      if (hasHardwareScanner) setIsTextSelected(true);
      else Keyboard.dismiss();
    }
  }

  const searchProps = {
    value: searchText,
    selection: isTextSelected ? { start: 0, end: searchText.length } : undefined,
    onPressIn: () => setIsTextSelected(false),
    onChangeText: handleChangeText,
    onSubmitEditing: (event: TextInputSubmitEditingEvent) => void submitText(event.nativeEvent.text).catch(showError),
    submitBehavior: 'submit',
  } as const;
  return { searchText, setSearchText, selectSearchText, searchProps, lookUpCode, choiceSheet };
}
