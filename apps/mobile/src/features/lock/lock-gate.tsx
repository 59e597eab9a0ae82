import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSession, useStaffList } from '../../data';
import { Column } from '../../ui';
import { LockScreen } from './lock-screen';
import { useAppSwitcherProtection } from './use-app-switcher-protection';
import { useBackgroundLock } from './use-background-lock';

/**
 * Mounts `children` at the first unlock. A later lock hides them but keeps them mounted, with their input.
 * Another staff member's unlock mounts them anew, which drops what the previous one had typed, opened or loaded.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const staffId = useSession((session) => session.staffId);
  const lockApp = useSession((session) => session.lockApp);
  const isLocked = useSession((session) => session.isLocked);
  const isStaffActive = useStaffList().some((member) => member.id === staffId && member.isActive);
  const isInBackground = useBackgroundLock();
  useAppSwitcherProtection();
  useEffect(() => {
    if (staffId !== null && !isStaffActive && !isLocked) lockApp();
  }, [staffId, isStaffActive, isLocked, lockApp]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      {isStaffActive && (
        <View key={staffId} aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
          {children}
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
      {/* On resume, the system draws the last frame before JavaScript can decide to lock. */}
      {isInBackground && !isLocked && <Column background="header" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views and lose their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
