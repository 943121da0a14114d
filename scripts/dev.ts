/** Runs Metro and the AI server in one terminal. */
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    // Only Expo gets the terminal. It needs it for the QR code and its keys, and the server's
    // watcher would compete for keystrokes.
    { command: 'npm run --silent dev:app', name: 'app', raw: true },
    { command: 'npm run --silent dev:server', name: 'server' },
  ],
  {
    // Expo consumes Ctrl-C and exits with 0, which must stop the server. A server that fails for
    // lack of PostgreSQL must not stop the app.
    killOthersOn: 'success',
    successCondition: 'command-app',
  },
);

result.catch(() => {
  process.exitCode = 1;
});
