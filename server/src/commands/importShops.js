import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { saveShops, unlistOtherShops } from '../models/shops.js';
import { parseShopFile } from '../shops/shopFile.js';
import { typedPath, withDatabase } from './support.js';

const MOST_SHOWN = 10;

export async function importShops(file, { encoding, replace }) {
  const { shops, skipped, warnings } = parseShopFile(await readFile(typedPath(file)), { encoding });
  const importId = randomUUID();

  // Each statement stands alone, so a running server is never held up. Running it again finishes it.
  await withDatabase(async (db) => {
    await saveShops(db, shops, importId);
    console.log(
      `Shops imported: ${shops.length}, of which ${shops.filter(({ email }) => email).length} can be e-mailed.`,
    );
    if (replace)
      console.log(`Earlier shops no longer listed: ${await unlistOtherShops(db, importId)}.`);
  });
  report('Left out', skipped);
  report('Imported without a detail', warnings);
}

function report(heading, problems) {
  if (problems.length === 0) return;
  console.log(`${heading}: ${problems.length}.`);
  for (const { where, reason } of problems.slice(0, MOST_SHOWN))
    console.log(`  ${where}: ${reason}`);
  if (problems.length > MOST_SHOWN) console.log(`  And ${problems.length - MOST_SHOWN} more.`);
}
