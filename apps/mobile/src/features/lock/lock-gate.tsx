import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSession } from '../../data';
import { LockScreen } from './lock-screen';

/** Mounts `children` at the first unlock. A later lock hides them but keeps them mounted, with their input. */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useSession((session) => session.isLocked);
  const hasSignedIn = useSession((session) => session.staffId !== null);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      {hasSignedIn && (
        <View aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
          {children}
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views and lose their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
