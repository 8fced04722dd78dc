import { editedRow, newRow } from '../rules/sync/changeRows.js';
import { editRows, findRow } from './rows.js';

/** The settings that follow an account to every device. */
export function preferenceRepository(scope) {
  const defaults = newRow('preferences', {}, 0);
  const find = async (sql) =>
    (await findRow(sql, scope.ownerId, 'preferences', defaults.id)) ?? defaults;

  return {
    get: () => scope.read(find),
    update: (changes) =>
      scope.write(async (sql) =>
        editRows(sql, scope, 'preferences', [await find(sql)], (row, stamp) =>
          editedRow('preferences', row, changes, stamp),
        ),
      ),
  };
}
