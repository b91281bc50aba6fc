import { createMemorySqlite } from '../../../test/support/node_sqlite';
import { scaleLargeParameters } from './sqlite_parameters';

test.each([1.23456789012345e20, -Number.MAX_VALUE])(
  'binds %d as an exact fraction',
  async (value) => {
    const connection = await createMemorySqlite().openDatabase('test.db');

    const { source, parameters } = scaleLargeParameters('SELECT ?, ?, ?', ['text', value, 7]);

    expect(Number.isInteger(parameters[1])).toBe(false);
    expect(await connection.executeStatement(source, parameters)).toEqual([['text', value, 7]]);
  },
);
