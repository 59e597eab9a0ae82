import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useAndroidBack } from '../../lib/use-android-back';

const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function OpenOverlay({ label, onClose, children }: OverlayProps) {
  const id = useId();
  // A modal view hides its siblings from screen readers, so only the topmost overlay may be one.
  const isTopmost = useOverlayStack(({ ids }) => ids.at(-1) === id);
  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);

  return (
    <Portal>
      <View role="dialog" aria-modal={isTopmost} aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

/** Draws `children` above the app while their screen is focused, and closes on Android back. */
export function Overlay(props: OverlayProps) {
  return useIsFocused() && <OpenOverlay {...props} />;
}
