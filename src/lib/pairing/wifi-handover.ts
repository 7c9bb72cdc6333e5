import type { JoinState } from '@/lib/drivers/driver';
import { DRIVERS } from '@/lib/drivers/registry';
import type { Environment } from '@/lib/household/environment';
import { toLocalAddress } from '@/lib/link/address';
import { currentNetwork, findRobot } from '@/lib/link/finder';
import { createHttp } from '@/lib/net/http';
import { failedAs } from '@/lib/robot/errors';
import { SECOND_MS, sleep } from '@/lib/util/clock';
import { firstRecognised, recogniseAt, type Candidate } from './recognise';

const QUICK_TIMEOUT_MS = 2 * SECOND_MS;
const PAUSE_MS = 500;

/** Asks every family's setup address until one answers. It keeps trying through iOS's permission prompt. */
export async function findOnSetupNetwork(env: Environment, signal: AbortSignal): Promise<Candidate | null> {
  while (!signal.aborted) {
    const attempts = DRIVERS.flatMap((driver) =>
      (driver.wifiSetup?.addresses ?? []).map((address) =>
        recogniseAt(env, address, [driver], signal, QUICK_TIMEOUT_MS),
      ),
    );
    const found = await firstRecognised(attempts).catch(() => null);
    if (found) return found;
    await sleep(env.clock, PAUSE_MS, signal);
  }
  return null;
}

export type Handover = { address: string } | { problem: 'wrong_password' | 'network_not_found' | 'timeout' };

/** Gives the robot the home Wi-Fi, and finds it there. `signal` ends the wait. */
export async function handOverToHome(
  env: Environment,
  { driver, identity, address: setupAddress }: Candidate,
  { ssid, password }: { ssid: string; password: string },
  signal: AbortSignal,
): Promise<Handover> {
  const setup = driver.wifiSetup!;
  const http = createHttp({ ...env, address: setupAddress, signal, timeoutMs: QUICK_TIMEOUT_MS });
  // The setup network can vanish before any answer, so silence proves nothing.
  const silence = (error: unknown): null => {
    if (!failedAs(error, 'no_answer', 'bad_answer', 'busy')) throw error;
    return null;
  };
  let delivered = false;
  let homeAddress: string | null = null;

  while (!signal.aborted) {
    // Until the password has arrived, the state on offer is the outcome of the last try.
    delivered ||= (await setup.join(http, ssid, password).catch(silence)) !== null;
    const join: JoinState | null = delivered ? await setup.readJoinState(http).catch(silence) : null;
    if (join?.state === 'wrong_password' || join?.state === 'network_not_found')
      return { problem: join.state };
    if (join?.state === 'joined' && join.address) homeAddress = toLocalAddress(join.address);

    if (join?.state !== 'joining') {
      const told =
        homeAddress &&
        (await recogniseAt(env, homeAddress, [driver], signal, QUICK_TIMEOUT_MS).catch(() => null));
      if (told && told.identity.serial === identity.serial) return { address: told.address };
      const { subnet } = await currentNetwork(env.lan);
      const sweep =
        subnet === null || setupAddress.startsWith(`${subnet}.`) ? null : { subnet, ports: driver.ports };
      const address =
        identity.serial && (await findRobot(env, { driver, serial: identity.serial, sweep, signal }));
      if (address && address !== setupAddress) return { address };
    }
    await sleep(env.clock, PAUSE_MS, signal);
  }
  return { problem: 'timeout' };
}
