// The demo's server and the app's development server, both reloading on a change.
import { spawn } from 'node:child_process';
import { atExit, ROOT, run } from './run.js';

const port = process.env.PORT || 3000;

const server = spawn(process.execPath, ['--watch', '--watch-preserve-output', 'server/cli/index.js', 'demo'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, PORT: port },
});
atExit(() => server.kill());

await run('Serving the app', ['expo', 'start', '--web', ...process.argv.slice(2)], {
  env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}` },
  endless: true,
});
