import { DomainError, getSortKey, parseInput, pinSchema, staffSchema, type Staff } from '@pos/domain';
import type { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { findRecord, getRecord, listAllRecords } from '../records/read-records.ts';
import { createCredential } from './credentials.ts';

const fieldsSchema = staffSchema
  .pick({ name: true, customPermissions: true, isActive: true })
  .extend({ role: staffSchema.shape.role.exclude(['owner']) });
const newStaffSchema = fieldsSchema.omit({ isActive: true }).extend({ id: staffSchema.shape.id, pin: pinSchema });

export type StaffFields = z.infer<typeof fieldsSchema>;

async function assertNameAvailable({ executor }: Command, { id, name }: Pick<Staff, 'id' | 'name'>) {
  const staffList = await listAllRecords(executor, 'staff');
  if (staffList.some((other) => other.id !== id && getSortKey(other.name) === getSortKey(name)))
    throw new DomainError({ code: 'staffNameTaken', name });
}

/** A second call with the same `id` returns the first staff member. */
export async function createStaff(context: CommandContext, input: z.infer<typeof newStaffSchema>): Promise<Staff> {
  const { pin, ...fields } = parseInput(newStaffSchema, input);
  const credential = await createCredential(context.cryptography, fields.id, pin);
  return runCommand(context, 'administerShop', async (command) => {
    const savedStaff = await findRecord(command.executor, 'staff', fields.id);
    if (savedStaff) return savedStaff;

    await assertNameAvailable(command, fields);
    await command.saveRecord('credential', credential);
    await appendAuditEntry(command, { action: 'staffAdded', subject: fields.name });
    return command.saveRecord('staff', { ...fields, isActive: true });
  });
}

function getAuditAction(previous: Staff, current: Staff) {
  if (previous.isActive === current.isActive) return 'staffChanged';
  return current.isActive ? 'staffReactivated' : 'staffDeactivated';
}

/** Throws `ownerProtected` for a change of the owner's role or access. */
export function updateStaff(context: CommandContext, input: Partial<StaffFields> & { id: string }): Promise<Staff> {
  return runCommand(context, 'administerShop', async (command) => {
    const previous = await getRecord(command.executor, 'staff', input.id);
    const staff = { ...previous, ...parseInput(fieldsSchema.partial(), input) };
    if (previous.role === 'owner' && (staff.role !== 'owner' || !staff.isActive))
      throw new DomainError({ code: 'ownerProtected' });
    if (staff.name !== previous.name) await assertNameAvailable(command, staff);

    await appendAuditEntry(command, { action: getAuditAction(previous, staff), subject: staff.name });
    return command.saveRecord('staff', staff);
  });
}
