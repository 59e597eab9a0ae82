import { useState, type ComponentProps } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { getFontFamily } from '../theme/fonts';
import { createStyles, useColors, useColorSchemeName } from '../theme/theme';
import { MAX_FONT_SCALE } from './text';

export interface TextInputProps extends Omit<ComponentProps<typeof NativeTextInput>, 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function TextInput({ value, onChangeText, style, ...props }: TextInputProps) {
  const styles = useStyles();
  const colors = useColors();

  // A sheet's portal delivers `value` one render late. Without this copy, the cursor would jump while typing.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <NativeTextInput
      value={text}
      onChangeText={handleChangeText}
      autoCorrect={false}
      keyboardAppearance={useColorSchemeName()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[
        styles.input,
        { fontFamily: text ? getFontFamily(text, '500') : getFontFamily(props.placeholder ?? '', '400') },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { color: colors.onSurface, fontSize: 16, padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
}));
