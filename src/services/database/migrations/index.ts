import type { SqlConnection } from '../../../platform/sql';
import { library } from './001-library';

/** Step N takes the stored format to version N. A released step never changes. */
const STEPS: readonly (readonly string[])[] = [library];

export class NewerLibrary extends Error {
  constructor(version: number) {
    super(
      `The library has format ${version}, and this version of Panelloft reads up to format ${STEPS.length}.`,
    );
  }
}

export async function migrate(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = (await connection.execute({
    sql: 'PRAGMA user_version',
  })) as [{ user_version: number }];
  if (version > STEPS.length) {
    throw new NewerLibrary(version);
  }
  for (const [index, step] of STEPS.entries()) {
    if (index >= version) {
      await connection.transact(
        [...step, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })),
      );
    }
  }
}
