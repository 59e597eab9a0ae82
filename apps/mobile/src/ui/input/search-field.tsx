import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/layout';
import { TextInput, type TextInputProps } from '../primitives/text-input';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../theme/tokens';
import { IconButton } from './icon-button';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  background?: ColorName;
  flex?: number;
}

export function SearchField({ background = 'surfaceVariant', flex, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row background={background} flex={flex} style={styles.field}>
      <Icon icon={Search} size={22} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} size={20} label={t('clearSearch')} onPress={() => inputProps.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADII.control, paddingLeft: SPACING.md },
  input: { flex: 1, height: MIN_TOUCH_SIZE, paddingLeft: 10, fontSize: 15 },
});
