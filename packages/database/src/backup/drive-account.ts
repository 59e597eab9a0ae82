import type { DriveService, SecureStore } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';

// In secure storage, so that it is known without a database and is never part of a backup.
const DRIVE_EMAIL_SECRET_KEY = 'driveEmail';

export interface DriveContext {
  driveService: DriveService;
  secureStore: SecureStore;
}

/** Returns null while Drive is not connected. */
export function findDriveEmail({ secureStore }: DriveContext): Promise<string | null> {
  return secureStore.getSecret(DRIVE_EMAIL_SECRET_KEY);
}

async function signOutOfDrive({ driveService, secureStore }: DriveContext): Promise<void> {
  await secureStore.deleteSecret(DRIVE_EMAIL_SECRET_KEY);
  await driveService.signOut();
}

/** Asks for a Google account, and returns false when the user cancels. It checks no permission. */
export async function signInToDrive(context: DriveContext): Promise<boolean> {
  // Google shows its account chooser only while no account is signed in.
  if ((await findDriveEmail(context)) !== null) await signOutOfDrive(context);
  const email = await context.driveService.signIn();
  if (email !== null) await context.secureStore.setSecret(DRIVE_EMAIL_SECRET_KEY, email);
  return email !== null;
}

/** An archive holds every cost and PIN hash, so only the owner decides where it goes. */
export function assertOwner(context: CommandContext): Promise<void> {
  return runCommand(context, 'administerShop', async () => {});
}

export async function connectDrive(context: CommandContext & DriveContext): Promise<boolean> {
  await assertOwner(context);
  return signInToDrive(context);
}

export async function disconnectDrive(context: CommandContext & DriveContext): Promise<void> {
  await assertOwner(context);
  await signOutOfDrive(context);
}
