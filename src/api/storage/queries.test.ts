import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { openRepositories } from './openRepositories';

test.each([
  ['the first page', null],
  ['a later page', { updatedAt: '2026-01-01T00:00:00.000Z', id: 'a' }],
])('reads %s through indices, with no table scan or sort', async (_case, cursor) => {
  const driver = await createSqlJsDriver();
  const planSteps: unknown[] = [];
  const repositories = await openRepositories({
    ...driver,
    async queryRows({ sql, params }) {
      const planRows = await driver.queryRows({ sql: `EXPLAIN QUERY PLAN ${sql}`, params });
      planSteps.push(...planRows.map(row => row.detail));
      return driver.queryRows({ sql, params });
    },
  });

  await repositories.listWalls({ limit: 20, cursor });

  expect(planSteps).toContainEqual(expect.stringContaining('walls USING INDEX walls_by_update'));
  expect(planSteps).not.toContainEqual(expect.stringMatching(/TEMP B-TREE|SCAN (layers|custom_materials)/));
});
