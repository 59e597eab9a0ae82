import { getSortKey, nameSchema, parseInput, type Category } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { listCategories } from './queries.ts';

/** Returns the existing category when one has the same name. */
export function createCategory(context: CommandContext, input: { name: string }): Promise<Category> {
  return runCommand(context, 'manageProducts', async (command) => {
    const name = parseInput(nameSchema, input.name);
    const categories = await listCategories(command.executor);
    const existingCategory = categories.find((category) => getSortKey(category.name) === getSortKey(name));
    const sortOrder = (categories.at(-1)?.sortOrder ?? 0) + 1;
    return (
      existingCategory ?? command.saveRecord('category', { id: command.generateId(), name, sortOrder, archived: false })
    );
  });
}
