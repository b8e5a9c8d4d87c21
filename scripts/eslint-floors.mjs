import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const APP = 'apps/mobile/src';

/** Each folder's subfolders, from the bottom up. A folder may import only those before it. */
const FLOORS = {
  'packages/domain': 'generated src',
  'packages/domain/src': 'input records http places schedule tracking visits tasks travel',
  'packages/client/src': 'time api storage state tracking sync work live',
  'packages/testing/src': 'shop server phone simulation',
  'apps/api/src':
    'foundation database search context rows shop mail notifications attention auth visits tasks tracking customers team steps http cli',
  'apps/api/src/database': 'tables migrations',
  [APP]: 'theme i18n platform runtime queries components account navigation roles',
  [`${APP}/components`]: 'forms lists sheets tasks timeline map',
  [`${APP}/roles/admin`]:
    'queries search live restore cards customers assign days map tasks team shop',
  [`${APP}/roles/admin/tasks`]: 'board detail editor',
  [`${APP}/roles/admin/tasks/board`]: 'attention selection parts day list',
  [`${APP}/roles/technician`]: 'sync location map tasks',
};

const partsOf = (file) => path.relative(ROOT, file).split(path.sep);

function isFolder(...parts) {
  const folder = path.join(ROOT, ...parts);
  return existsSync(folder) && statSync(folder).isDirectory();
}

/** Why `file` may not import `name`, if it may not. */
function problemWith(file, name) {
  if (!/^(\.|@\/)/.test(name)) return undefined;
  const from = partsOf(file);
  const to = partsOf(
    name.startsWith('@/') ? path.join(ROOT, APP, name.slice(2)) : path.join(file, '..', name),
  );
  const depth = from.findIndex((part, index) => part !== to[index]);
  const parent = from.slice(0, depth).join('/');
  const [importer, imported = ''] = [from[depth], to[depth]];
  if (!imported || !isFolder(parent, importer) || !isFolder(parent, imported)) return undefined;

  const floors = FLOORS[parent]?.split(' ') ?? [];
  if (floors.slice(0, Math.max(0, floors.indexOf(importer))).includes(imported)) return undefined;
  return `In ${parent}, ${imported} is not below ${importer}. See scripts/eslint-floors.mjs.`;
}

/** Keeps any two folders from importing each other. */
export const floors = {
  create: (context) => ({
    'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration'({
      source,
    }) {
      const message = source?.value && problemWith(context.filename, source.value);
      if (message) context.report({ node: source, message });
    },
  }),
};
