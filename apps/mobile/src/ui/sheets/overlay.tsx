import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useId, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../lib/use-android-back';
import { useRequiredContext } from '../../lib/use-required-context';
import { BUTTON_BAR_HEIGHT, useSnackbarOffset, useSuccessDismissal } from '../feedback/snackbar';
import { TouchBlocker } from '../primitives/touch-blocker';

const OverlayStackContext = createContext<{ ids: string[]; setIds: Dispatch<SetStateAction<string[]>> } | null>(null);

/** Draws the overlays of `children` above them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ ids, setIds }}>
      <PortalProvider>
        <View aria-hidden={ids.length > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
      <TouchBlocker key={ids.join()} />
    </OverlayStackContext>
  );
}

/** Returns whether any sheet or other overlay covers the screen. */
export function useHasOpenOverlay(): boolean {
  return useRequiredContext(OverlayStackContext, 'OverlayHost').ids.length > 0;
}

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function OpenOverlay({ label, onClose, children }: OverlayProps) {
  const id = useId();
  const { ids, setIds } = useRequiredContext(OverlayStackContext, 'OverlayHost');
  useAndroidBack(onClose);
  useSuccessDismissal();
  useSnackbarOffset(useSafeAreaInsets().bottom + BUTTON_BAR_HEIGHT);
  useEffect(() => {
    Keyboard.dismiss();
    setIds((openIds) => [...openIds, id]);
    return () => setIds((openIds) => openIds.filter((openId) => openId !== id));
  }, [id, setIds]);

  // The portal renders its contents without keys, and would otherwise reuse a closed sheet for the next one.
  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        aria-hidden={ids.slice(0, -1).includes(id)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Draws `children` above the app while their screen is focused, and closes on Android back. */
export function Overlay(props: OverlayProps) {
  return useIsFocused() && <OpenOverlay {...props} />;
}
