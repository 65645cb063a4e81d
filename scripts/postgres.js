import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { atExit, findProgram } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The path of `pg_ctl`, which Debian keeps off PATH, if PostgreSQL is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const debians = versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin/pg_ctl'));
  return debians.find(existsSync) ?? findProgram('pg_ctl');
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (option) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a scratch PostgreSQL on loopback and gives its URL. It is removed when this process ends. */
export async function startPostgres() {
  const program = findPostgres();
  if (!program) throw new Error('PostgreSQL is not installed: pg_ctl was not found.');
  const { uid, gid } = owner();
  const home = mkdtempSync(join(tmpdir(), 'fuel-postgres-'));
  const folder = join(home, 'data');
  const password = randomUUID();
  const port = await freePort();
  const control = (...args) => execFileSync(program, [...args, '--silent', '-D', folder], { uid, gid, cwd: home });

  chownSync(home, uid, gid);
  writeFileSync(join(home, 'password'), password);
  control('init', '-o', '--username=fuel --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --no-sync');
  control('start', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k '' -c max_connections=200`);

  atExit(() => {
    control('stop', '--mode=immediate');
    rmSync(home, { recursive: true });
  });
  return `postgres://fuel:${password}@127.0.0.1:${port}/postgres`;
}
