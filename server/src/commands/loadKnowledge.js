import { readConfig } from '../config.js';
import { openDatabase } from '../db/connect.js';
import { parseKnowledgeFile } from '../knowledge/operatorFile.js';
import { replaceKnowledgeEntries } from '../models/knowledgeEntries.js';
import { readText } from './support.js';

export async function loadKnowledge(file) {
  const entries = parseKnowledgeFile(await readText(file));
  const db = await openDatabase(readConfig(process.env));
  try {
    await db.transaction().execute((transaction) => replaceKnowledgeEntries(transaction, entries));
  } finally {
    await db.destroy();
  }
  console.log(`Vehicle-specific entries now in use: ${entries.length}.`);
}
