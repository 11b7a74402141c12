// The phone entry from a second Metro, which shows its own QR code and key commands.
import os from 'node:os';
import { PROJECT_ROOT } from '../paths.js';
import { freePort } from '../server/listen.js';
import { SetupProblem } from '../setupProblem.js';
import { startMetro } from './metro.js';

const USUAL_METRO_PORT = 8081;

/** The address at which a phone finds this computer. */
export function localNetworkAddress(env, interfaces = os.networkInterfaces()) {
  const outward = Object.values(interfaces)
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = env.REACT_NATIVE_PACKAGER_HOSTNAME || outward?.address;
  if (address) return address;
  throw new SetupProblem(
    'This computer is on no network that a phone could share.',
    'Join one, or set REACT_NATIVE_PACKAGER_HOSTNAME to the address at which the phone reaches it.',
  );
}

export async function startPhoneApp({ address, apiPort, env }) {
  const port = await freePort(USUAL_METRO_PORT).catch(() => freePort());
  const apiUrl = `http://${address}:${apiPort}`;
  console.log(`Scan the QR code with a phone on this network. It uses the API at ${apiUrl}.\n`);
  return startMetro(['--port', String(port)], {
    cwd: PROJECT_ROOT,
    env: {
      ...env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // In development Expo would let an address in .env win over the one below.
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
    stdio: 'inherit',
  });
}
