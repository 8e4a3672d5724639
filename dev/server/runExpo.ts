// Runs the Expo CLI on the browser entry, offline, with the same settings on every platform.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { PORT } from './port';

const cliArguments = process.argv.slice(2);
const portArguments = cliArguments[0] === 'start' ? ['--port', String(PORT)] : [];

const child = spawn(
  process.execPath,
  // The CLI calls Promise.withResolvers, which Node 20 lacks.
  [
    '-r',
    'core-js/es/promise/with-resolvers',
    require.resolve('expo/bin/cli'),
    ...cliArguments,
    ...portArguments,
  ],
  {
    cwd: path.resolve(__dirname, '..'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
process.on('SIGTERM', () => child.kill());
