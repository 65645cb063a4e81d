import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

/** The modules in a folder whose file names match, by name and in order of name. */
export async function importFolder(url, pattern = /\.js$/) {
  const modules = new Map();
  for (const file of readdirSync(url).sort()) {
    if (pattern.test(file)) modules.set(basename(file, '.js'), await import(new URL(file, url).href));
  }
  return modules;
}
