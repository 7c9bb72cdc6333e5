import { RELAY_PREFIX, ROBOT_LIST_PATH, type RelayedRobot } from '@/lib/net/relay-protocol';
import { listenOnLoopback, sendJson, sendText } from '../http/loopback';
import { simulatorPageHandler } from '../simulator/page-handler';
import { SIMULATOR_PATH } from '../simulator/page-markup';
import type { Simulator } from '../simulator/simulator';
import { comesFromOwnPage, namesLoopback } from './guards';
import { ReachableRobots } from './reachable-robots';
import { relayHandler } from './relay';
import { webFilesHandler } from './web-files';

export interface AppServerOptions {
  simulator: Simulator;
  /** Further robots to list and relay to, as `host:port` in lower case. */
  robots: string[];
  /** 0 takes any free one. */
  port: number;
  webRoot: string;
}

export interface AppServer {
  /** With no slash at its end. */
  url: string;
  /** Lists and relays to one more robot. A `Simulator` is followed when it changes address. */
  addRobot(robot: RelayedRobot): void;
  close(): Promise<void>;
}

// react-native-web writes its styles inline, and the shared map is drawn into a data or blob address.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the web app and the simulator's page, and stands in for the home network. */
export async function startAppServer({
  simulator,
  robots,
  port,
  webRoot,
}: AppServerOptions): Promise<AppServer> {
  const reachable = new ReachableRobots(
    simulator,
    robots.map((address) => ({ address })),
  );
  const relay = relayHandler(reachable);
  const simulatorPage = simulatorPageHandler(simulator);
  const webFiles = webFilesHandler(webRoot);

  const server = await listenOnLoopback(port, (request, response) => {
    const path = request.url!.split('?')[0];
    const isRelayed = path.startsWith(RELAY_PREFIX);
    const isSimulators = `${path}/`.startsWith(`${SIMULATOR_PATH}/`);
    const isSimulatorPage = path === SIMULATOR_PATH || path === `${SIMULATOR_PATH}/`;
    const isPrivate = isRelayed || path === ROBOT_LIST_PATH || (isSimulators && !isSimulatorPage);

    if (!namesLoopback(request.headers))
      return sendText(response, 403, 'Open this server as 127.0.0.1 or localhost.');
    if (isPrivate && !comesFromOwnPage(request.headers))
      return sendText(response, 403, "Only this server's own pages may ask for this.");
    if (isRelayed) return relay(request, response);
    if (path === ROBOT_LIST_PATH) return sendJson(response, reachable.list());

    response.setHeader('content-security-policy', PAGE_POLICY);
    response.setHeader('x-content-type-options', 'nosniff');
    return (isSimulators ? simulatorPage : webFiles)(request, response);
  });

  return { url: `http://${server.address}`, addRobot: (robot) => reachable.add(robot), close: server.close };
}
