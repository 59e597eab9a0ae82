import { BACKUP_SCHEDULES, type BackupSchedule } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { defineSetting, writeSetting } from '../settings/index.ts';

export const BACKUP_SCHEDULE_SETTING = defineSetting('backupSchedule', z.enum(BACKUP_SCHEDULES), 'daily');

/** True from a restore until someone has confirmed how its bills are numbered. */
export const NUMBERING_UNCONFIRMED_SETTING = defineSetting('numberingUnconfirmed', z.boolean(), false);

export function setBackupSchedule(context: CommandContext, schedule: BackupSchedule): Promise<void> {
  return runCommand(context, 'changeSettings', (command) => writeSetting(command, BACKUP_SCHEDULE_SETTING, schedule));
}
