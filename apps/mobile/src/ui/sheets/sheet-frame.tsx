import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBanner } from '../feedback/banner';
import { IconButton } from '../input/icon-button';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { createStyles, useColors } from '../theme/theme';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { useIsShortScreen } from '../theme/use-is-short-screen';
import { Overlay } from './overlay';

const HANDLE_HEIGHT = 20;
const ENTER_ANIMATION = { duration: DURATION_MS.sheetEnter, easing: Easing.bezier(0.2, 0, 0, 1) };
const EXIT_ANIMATION = { ...ENTER_ANIMATION, duration: DURATION_MS.sheetExit };

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Drawn in place of `title` and `subtitle`. */
  heading?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** When set, the close button and Android back call it instead of closing. */
  confirmClose?: () => void;
  /** While it is set, a tap outside the sheet only closes the keyboard, and a drag does nothing. */
  isPersistent?: boolean;
  children?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** The failure of the footer's action, shown above it. */
  error?: Error | null;
  /** `rows` has no side padding. `list` is also full height, and its content must scroll by itself. */
  layout?: 'padded' | 'rows' | 'list';
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  const style = [props.style, { backgroundColor: useColors().scrim }];
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={style}
    />
  );
}

function PersistentBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior={0} onPress={() => Keyboard.dismiss()} />;
}

/** The part of `BottomSheet` and `MessageSheet` that animates, and stays clear of the keyboard and the safe area. */
export function SheetFrame({
  title,
  subtitle,
  leading,
  heading,
  onClose,
  confirmClose,
  isPersistent = false,
  children,
  footer,
  error,
  layout = 'padded',
}: SheetFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  const sheetRef = useRef<GorhomBottomSheet>(null);
  const [hasOpened, setHasOpened] = useState(false);

  function requestClose() {
    if (confirmClose) confirmClose();
    // The library ignores a close until it has measured the sheet.
    else if (hasOpened) sheetRef.current?.forceClose(EXIT_ANIMATION);
    else onClose();
  }

  const gap = useIsShortScreen() ? 'sm' : 'md';
  const closesByGesture = !isPersistent && keyboardHeight === 0;
  const maxHeight = frame.height - insets.top - HANDLE_HEIGHT - SPACING.sm;
  const contentStyle = {
    maxHeight,
    height: layout === 'list' ? maxHeight : undefined,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + SPACING.sm,
  };

  return (
    <Overlay label={title} onClose={requestClose}>
      <GorhomBottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        enablePanDownToClose={closesByGesture}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        animationConfigs={ENTER_ANIMATION}
        backdropComponent={closesByGesture ? Backdrop : PersistentBackdrop}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        style={{ marginHorizontal: Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2) }}
        onChange={() => setHasOpened(true)}
        onClose={onClose}
      >
        <BottomSheetView>
          <Column gap={gap} style={contentStyle}>
            <Row gap="md" style={styles.header}>
              {leading}
              <Column flex={1}>
                {heading ?? (
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                )}
                {subtitle !== undefined && (
                  <Text variant="bodySmall" color="onSurfaceVariant">
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton icon={X} label={t('close')} onPress={requestClose} />
            </Row>
            {layout === 'list' ? (
              <Column flex={1}>{children}</Column>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={layout === 'padded' && { gap: SPACING[gap], paddingHorizontal: SPACING.lg }}
                persistentScrollbar
              >
                {children}
              </ScrollView>
            )}
            {footer !== undefined && (
              <Column gap="sm" paddingX="lg">
                <ErrorBanner error={error} />
                {footer}
              </Column>
            )}
          </Column>
        </BottomSheetView>
      </GorhomBottomSheet>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, padding: SPACING.sm },
  handleIndicator: { width: 36, backgroundColor: colors.outlineVariant },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
}));
