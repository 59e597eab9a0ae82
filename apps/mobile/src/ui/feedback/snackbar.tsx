import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../i18n/use-error-message';
import { useRequiredContext } from '../../lib/use-required-context';
import { Icon } from '../primitives/icon';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';

const DISPLAY_DURATION_MS = { success: 4000, error: 7000 };
// Clears a tab bar together with an action bar.
const BOTTOM_OFFSET = 148;

interface SnackbarMessage {
  kind: 'success' | 'error';
  text: string;
}

const ShowMessageContext = createContext<Dispatch<SetStateAction<SnackbarMessage | null>> | null>(null);

/** Hides a success message when the caller mounts, so that it does not cover a sheet that has just opened. */
export function useSuccessDismissal(): void {
  const setMessage = useRequiredContext(ShowMessageContext, 'SnackbarProvider');
  useEffect(() => setMessage((message) => (message?.kind === 'success' ? null : message)), [setMessage]);
}

export function useSnackbar() {
  const showMessage = useRequiredContext(ShowMessageContext, 'SnackbarProvider');
  const getErrorMessage = useErrorMessage();
  return {
    showSuccess: (text: string) => showMessage({ kind: 'success', text }),
    showFailure: (text: string) => showMessage({ kind: 'error', text }),
    showError: (error: unknown) => showMessage({ kind: 'error', text: getErrorMessage(error) }),
  };
}

function Snackbar({ kind, text }: SnackbarMessage) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isError = kind === 'error';
  const foreground = isError ? 'onError' : 'onInverseSurface';
  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
      <Row
        role="status"
        background={isError ? 'error' : 'inverseSurface'}
        paddingX="lg"
        paddingY="sm"
        style={styles.snackbar}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color={foreground} />
        <Text variant="label" color={foreground}>
          {text}
        </Text>
      </Row>
    </View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS[message.kind]);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ShowMessageContext value={setMessage}>
      {children}
      {message && <Snackbar {...message} />}
    </ShowMessageContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  snackbar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, minHeight: 52, gap: 10, borderRadius: RADII.control },
});
