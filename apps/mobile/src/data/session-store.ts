import type { Permission } from '@pos/domain';
import { createStore } from 'zustand';

export interface ApprovalRequest {
  permission: Permission;
  /** Receives the id of the staff member whose PIN was entered, or null when the request was dismissed. */
  resolve: (approverId: string | null) => void;
}

export interface Session {
  /** Null until the first unlock. It stays set while locked, so that the screens behind the lock keep their state. */
  staffId: string | null;
  isLocked: boolean;
  approvalRequest: ApprovalRequest | null;
  isLicensePromptOpen: boolean;
  signIn: (staffId: string) => void;
  lockApp: () => void;
  requestApproval: (permission: Permission) => Promise<string | null>;
  setLicensePromptOpen: (isOpen: boolean) => void;
}

export function createSessionStore() {
  return createStore<Session>((set, get) => ({
    staffId: null,
    isLocked: true,
    approvalRequest: null,
    isLicensePromptOpen: false,
    signIn(staffId) {
      // The waiting command would otherwise run in the previous staff member's name.
      if (staffId !== get().staffId) get().approvalRequest?.resolve(null);
      set({ staffId, isLocked: false });
    },
    lockApp: () => set({ isLocked: true }),
    async requestApproval(permission) {
      const approverId = await new Promise<string | null>((resolve) =>
        set({ approvalRequest: { permission, resolve } }),
      );
      set({ approvalRequest: null });
      return approverId;
    },
    setLicensePromptOpen: (isLicensePromptOpen) => set({ isLicensePromptOpen }),
  }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
