import concurrently from 'concurrently';

const serverPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';

console.log(`Morrow app:        http://localhost:${appPort}`);

const { result } = concurrently(
  [
    { command: 'npm run --silent dev', cwd: 'server', env: { PORT: serverPort } },
    {
      command: `expo start dev --port ${appPort} {@}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // Raw output keeps Expo's QR code and key commands.
  { raw: true, killOthersOn: ['failure', 'success'], additionalArguments: process.argv.slice(2) },
);
await result.catch(() => process.exit(1));
