// Starts the server's development entry, Metro for the phone, and the browser preview.
import { concurrently } from 'concurrently';

const host = process.env.HOST ?? '127.0.0.1';
const apiUrl = `http://${host}:${process.env.PORT ?? 8000}`;
const expoHost = host === '127.0.0.1' ? 'localhost' : 'lan';
// Expo reads PORT too, and must not take the API's.
const { PORT: _, ...inherited } = process.env;
const env = { ...inherited, PORT: '', EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' };

console.log(`
  Browser preview   http://localhost:8082
  Phone (Metro)     exp://${host}:8081
  API               ${apiUrl}
  Test logins       apps/server/dev/README.md
`);

const commands = [
  { name: 'server', command: 'npm run --silent dev:server' },
  {
    name: 'phone',
    command: `npm start --silent -w @varanda/mobile -- --port 8081 --host ${expoHost}`,
    env,
  },
  { name: 'preview', command: 'npm start --silent -w @varanda/preview -- --host localhost', env },
];
concurrently(commands, { killOthersOn: ['failure'], prefixColors: 'auto' }).result.catch(() => {
  process.exitCode = 1;
});
