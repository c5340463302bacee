/** Prepares the development database, then runs the server processes and Metro until Ctrl-C. */
import { spawn, spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const apiPort = process.env.API_PORT ?? '8000';
const SERVER_COMMANDS = {
  api: `uvicorn dev.api:app --host 0.0.0.0 --port ${apiPort} --reload --reload-dir src --no-access-log`,
  worker: 'celery --quiet --app dev.worker worker --pool threads --concurrency 2',
  beat: 'celery --quiet --app dev.worker beat --schedule .dev/beat-schedule',
  mail: 'python -m dev.smtp_sink',
};

const preparation = spawnSync('poetry run python -m dev.prepare', {
  cwd: 'backend',
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const server = concurrently(
  Object.entries(SERVER_COMMANDS).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
  })),
  { cwd: 'backend', killOthersOn: ['failure', 'success'] },
);

// Metro needs the terminal itself, for its QR code and its keyboard shortcuts.
const metro = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    'frontend/dev',
    '--dev-client',
    ...process.argv.slice(2),
  ],
  {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    stdio: 'inherit',
  },
);

metro.on('exit', () => server.commands.forEach((command) => command.kill()));
server.result
  .catch(() => {
    process.exitCode = metro.exitCode ?? 1;
  })
  .finally(() => metro.kill());
