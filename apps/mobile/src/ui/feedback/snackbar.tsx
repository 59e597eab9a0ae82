import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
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
/** The bottom button of a sheet, or an action bar that has moved up with the keyboard. */
export const BUTTON_BAR_HEIGHT = 77;

interface SnackbarMessage {
  kind: 'success' | 'error';
  text: string;
}

const ShowMessageContext = createContext<Dispatch<SetStateAction<SnackbarMessage | null>> | null>(null);

/** The tallest footer applies. The lock screen and overlays cover a screen that stays focused. */
const SetFootersContext = createContext<Dispatch<SetStateAction<{ height: number }[]>>>(() => {});

/** Keeps the snackbar above the bottom `footerHeight` dp of the window. Null has no effect. */
export function useSnackbarOffset(footerHeight: number | null): void {
  const setFooters = use(SetFootersContext);
  useEffect(() => {
    if (footerHeight === null) return;
    const ownFooter = { height: footerHeight };
    setFooters((footers) => [...footers, ownFooter]);
    return () => setFooters((footers) => footers.filter((footer) => footer !== ownFooter));
  }, [footerHeight, setFooters]);
}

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

function Snackbar({ kind, text, footerHeight }: SnackbarMessage & { footerHeight: number }) {
  const insets = useSafeAreaInsets();
  const keyboardOffset = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height + BUTTON_BAR_HEIGHT : 0));
  const bottom = Math.max(footerHeight, keyboardOffset, insets.bottom) + SPACING.sm;
  const isError = kind === 'error';
  const foreground = isError ? 'onError' : 'onInverseSurface';
  return (
    <View style={[styles.container, { bottom }]}>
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
  const [footers, setFooters] = useState<{ height: number }[]>([]);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS[message.kind]);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ShowMessageContext value={setMessage}>
      <SetFootersContext value={setFooters}>{children}</SetFootersContext>
      {message && <Snackbar footerHeight={Math.max(0, ...footers.map((footer) => footer.height))} {...message} />}
    </ShowMessageContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  snackbar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, minHeight: 52, gap: 10, borderRadius: RADII.control },
});
