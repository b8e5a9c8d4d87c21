import { parseArgs } from 'node:util';
import { readGpx } from './gpx';
import { OPENING_TIME } from './sample-day';
import { serveDemo } from './serve';

const USAGE = 'Usage: npm run demo [-- FILE.gpx]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [file, ...extra] = positionals;
  if (extra.length > 0) throw new Error(`The demo takes one recording. ${USAGE}`);
  const drive = file === undefined ? undefined : await readGpx(file);
  const { url, admin, technician } = await serveDemo({ port: process.env.PORT, drive });

  console.log(`
The demo shop is open at ${url}/app/

  Admin       ${admin.user.email}         password ${admin.password}
  Technician  ${technician.user.email}  password ${technician.password}

The shop's clock starts at ${OPENING_TIME} today.
Technicians B to F are simulated${file ? `, and B drives along ${file}` : ''}.
${technician.user.name} is yours, with two new tasks waiting: sign in from another browser or profile.
Ctrl-C closes the shop and deletes its data.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
