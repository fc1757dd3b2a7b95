// Starts the API, Metro and the preview, or only those named as arguments, and stops all when one ends.
import { concurrently } from 'concurrently';

import accounts from '../dev/accounts.json';
import { apiPort, databaseUrl, getLocalUrl, metroPort, previewPort, serverDirectory } from './support/settings';

const services = [
  {
    name: 'preview',
    url: getLocalUrl(previewPort),
    command: `vite --port ${previewPort} --logLevel warn --clearScreen false`,
    env: { VITE_API_URL: getLocalUrl(apiPort) },
  },
  {
    name: 'api',
    url: getLocalUrl(apiPort),
    command: '.venv/bin/python -m dev',
    cwd: serverDirectory,
    env: { PORT: String(apiPort), DATABASE_URL: databaseUrl, PYTHONUNBUFFERED: '1' },
  },
  {
    name: 'metro',
    url: getLocalUrl(metroPort),
    command: `react-native start --host 127.0.0.1 --port ${metroPort} --no-interactive`,
  },
];

const requestedNames = process.argv.slice(2);
const selectedServices = services.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));

function printSummary(): void {
  console.log('\nSkillyard is starting. Ctrl-C stops it.\n');
  for (const { name, url } of selectedServices) console.log(`  ${name.padEnd(13)}${url}`);
  console.log('\nTest logins\n');
  for (const { role, email, password } of accounts) console.log(`  ${role.padEnd(13)}${email.padEnd(38)}${password}`);
  console.log();
}

printSummary();
concurrently(selectedServices, { killOthersOn: ['success', 'failure'], prefixColors: 'auto' }).result.catch(() => {
  process.exitCode = 1;
});
