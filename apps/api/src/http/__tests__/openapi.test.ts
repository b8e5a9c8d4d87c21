import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { routes } from '@dispatch/domain';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { startForTest } from '@dispatch/testing/engines';

const MANUAL = fileURLToPath(new URL('../../../../../docs/api.md', import.meta.url));
const ROUTE_TABLE = /(?<=<!-- routes -->)[^]*(?=<!-- \/routes -->)/;

interface Content {
  content?: Record<string, { schema: { properties?: object; required?: string[] } }>;
}
interface Operation {
  summary: string;
  tags: string[];
  parameters?: { in: string; name: string; required?: boolean }[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

async function servedOperations() {
  const { app } = await startForTest();
  const { paths } = (await app.inject('/openapi.json')).json<{
    paths: Record<string, Record<string, Operation>>;
  }>();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      endpoint: `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
      ...operation,
    })),
  );
}

test('the OpenAPI document has every route, each with its errors', async () => {
  const operations = await servedOperations();
  expect(operations.map(({ endpoint }) => endpoint).sort()).toEqual(
    Object.values(routes)
      .map(({ endpoint }) => endpoint)
      .sort(),
  );
  for (const { responses } of operations)
    expect(responses.default.content!['application/json'].schema.required).toEqual([
      'code',
      'message',
    ]);
});

test("the manual's route table is the served one (vitest's --update rewrites it)", async () => {
  const rows = (await servedOperations()).map(
    ({ endpoint, tags, summary, parameters = [], requestBody }) => {
      const body = requestBody?.content?.['application/json']?.schema;
      const fields = [
        ...parameters.filter((parameter) => parameter.in === 'query'),
        ...Object.keys(body?.properties ?? {}).map((name) => ({
          name,
          required: body!.required?.includes(name),
        })),
      ];
      const takes = fields.map(({ name, required }) => name + (required ? '' : '?')).join(', ');
      return `| \`${endpoint}\` | ${tags[0]} | ${summary} | ${takes && `\`${takes}\``} |`;
    },
  );
  const table = ['| Route | Who | Does | Takes |', '|-|-|-|-|', ...rows].join('\n');
  const manual = readFileSync(MANUAL, 'utf8').replace(ROUTE_TABLE, () => `\n\n${table}\n\n`);
  await expect(await format(manual, { parser: 'markdown' })).toMatchFileSnapshot(MANUAL);
});
