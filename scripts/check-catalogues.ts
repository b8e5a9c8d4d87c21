import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

// Fails unless every catalogue translates exactly the messages that are in the code.

function placeholdersIn(message: CompiledMessage): string[] {
  return message.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, , choices] = token;
    const branches = Object.values(choices ?? {}).filter(Array.isArray);
    return [name, ...branches.flatMap(placeholdersIn)];
  });
}

function placeholdersOf(template: string): string {
  return [...new Set(placeholdersIn(compileMessageOrThrow(template)))].sort().join(', ');
}

function problemWith(english: string, translation: string | undefined): string | null {
  if (!translation?.trim()) return 'is not translated';
  try {
    const [wanted, found] = [english, translation].map(placeholdersOf);
    return wanted === found ? null : `has the placeholders (${found}), not (${wanted})`;
  } catch (error) {
    return `does not compile: ${(error as Error).message}`;
  }
}

async function main(): Promise<void> {
  const config = getConfig();
  const [catalogue] = await getCatalogs(config);
  const inCode = await catalogue?.collect();
  if (!catalogue || !inCode) throw new Error('The messages could not be read from the code');

  const problems: string[] = [];
  for (const locale of config.locales) {
    const entries = (await catalogue.read(locale)) ?? {};
    for (const id of Object.keys({ ...inCode, ...entries })) {
      const entry = entries[id];
      const english = inCode[id]?.message ?? entry?.message ?? id;
      const problem = inCode[id]
        ? problemWith(english, entry?.obsolete ? undefined : entry?.translation)
        : 'is no longer in the code';
      if (problem) problems.push(`locales/${locale}.po: "${english}" ${problem}`);
    }
  }
  if (problems.length === 0) return;
  console.error(`${problems.join('\n')}\nRun "npm run extract", then mend these in locales/.`);
  process.exitCode = 1;
}

void main();
