import { parseKnowledgeFile } from '../knowledge/operatorFile.js';
import { replaceKnowledgeEntries } from '../models/knowledgeEntries.js';
import { readText, withDatabase } from './support.js';

export async function loadKnowledge(file) {
  const entries = parseKnowledgeFile(await readText(file));
  await withDatabase((db) =>
    db.transaction().execute((transaction) => replaceKnowledgeEntries(transaction, entries)),
  );
  console.log(`Vehicle-specific entries now in use: ${entries.length}.`);
}
