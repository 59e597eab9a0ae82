import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame, type ScreenProps } from './screen';
import { CONTENT_STYLE } from './scroll-content';

// Keeps the rest of the focused field, and its error message, in view.
const FIELD_CLEARANCE = 56;

/** Scrolls the focused field above the keyboard, and moves `footer` up with it. */
export function FormScreen({ footer, children, ...props }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyFooter = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </KeyboardStickyView>
  );
  return (
    <ScreenFrame footer={stickyFooter} {...props}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
