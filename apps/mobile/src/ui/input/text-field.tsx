import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, Pressable, type TextInput as NativeTextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { TextInput, type TextInputProps } from '../primitives/text-input';
import { useHasLargeText } from '../theme/use-has-large-text';
import { FIELD_LABEL_COLORS, FieldFrame, useFieldBoxStyle, type FieldProps } from './field-frame';

const KEYBOARDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words' },
  paragraph: { autoCapitalize: 'sentences', multiline: true, submitBehavior: 'newline', enterKeyHint: 'enter' },
  code: { autoCapitalize: 'characters' },
  email: { autoCapitalize: 'none', inputMode: 'email' },
  url: { autoCapitalize: 'none', inputMode: 'url' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  pin: { inputMode: 'numeric', secureTextEntry: true, autoComplete: 'off' },
  secret: { autoCapitalize: 'none', secureTextEntry: true, autoComplete: 'off' },
  decimal: { inputMode: 'decimal' },
  rupees: { inputMode: 'decimal' },
} satisfies Record<string, Partial<TextInputProps>>;

export interface TextFieldProps
  extends FieldProps, Pick<TextInputProps, 'value' | 'onChangeText' | 'placeholder' | 'autoFocus'> {
  /** Selects the keyboard. */
  kind?: keyof typeof KEYBOARDS;
  trailing?: ReactNode;
  onBlur?: () => void;
  /** Makes the return key submit, instead of moving to the next field. */
  onSubmit?: () => void;
  /** Makes the return key close the keyboard. */
  isLast?: boolean;
  inputRef?: (input: ComponentRef<typeof NativeTextInput> | null) => void;
}

export function TextField({
  label,
  errorMessage,
  hint,
  flex,
  kind = 'text',
  trailing,
  onBlur,
  isLast,
  onSubmit,
  inputRef,
  ...inputProps
}: TextFieldProps) {
  const ownInputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const submitField = isLast ? () => Keyboard.dismiss() : onSubmit;
  const validState = isFocused ? 'focused' : 'normal';
  const state = errorMessage === undefined ? validState : 'invalid';

  return (
    <FieldFrame errorMessage={errorMessage} hint={hint} flex={flex}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => ownInputRef.current?.focus()}
        style={useFieldBoxStyle(state)}
      >
        <Column flex={1} style={{ paddingVertical: 6 }}>
          <Text
            variant="caption"
            color={FIELD_LABEL_COLORS[state]}
            numberOfLines={useHasLargeText() ? 2 : 1}
            aria-hidden
          >
            {label}
          </Text>
          <Row>
            {kind === 'rupees' && !inputProps.value.includes('₹') && (
              <Text variant="bodyLarge" weight="500" aria-hidden>
                ₹
              </Text>
            )}
            <TextInput
              ref={(input) => {
                ownInputRef.current = input;
                inputRef?.(input);
              }}
              aria-label={label}
              enterKeyHint={submitField ? 'done' : 'next'}
              submitBehavior="submit"
              onSubmitEditing={() => (submitField ? submitField() : KeyboardController.setFocusTo('next'))}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur?.();
              }}
              style={{ flex: 1, minHeight: 22 }}
              {...KEYBOARDS[kind]}
              {...inputProps}
            />
          </Row>
        </Column>
        {trailing}
      </Pressable>
    </FieldFrame>
  );
}
