/** How the web build and its loopback server talk. A browser cannot reach robots by itself. */

/** Gives `RelayedRobot[]`, in place of mDNS. */
export const ROBOT_LIST_PATH = '/robots';

export interface RelayedRobot {
  /** `host:port`. */
  address: string;
}

export const RELAY_PREFIX = '/relay/';

/** On an answer that is the relay's own, because the robot gave none or is not one that it forwards to. */
export const RELAY_FAILURE_HEADER = 'x-relay-failure';

export function relayPath(address: string, path: string): string {
  return `${RELAY_PREFIX}${encodeURIComponent(address)}${path}`;
}
