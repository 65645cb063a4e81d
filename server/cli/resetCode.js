import { issueAdminCode } from '../services/administrators.js';
import { readSettings } from './settings.js';
import { withDatabase } from './storedData.js';

export default async function printResetCode(email) {
  const { code, expiresAt } = await withDatabase(readSettings().storage, (db) => issueAdminCode(db, email));
  console.log(`Code: ${code}`);
  console.log(`Enter it under "I have a code" on the sign-in screen. It works once, until ${expiresAt}.`);
}
