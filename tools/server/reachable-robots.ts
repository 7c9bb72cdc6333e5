import { DRIVERS, driverOf } from '@/lib/drivers/registry';
import type { RelayedRobot } from '@/lib/net/relay-protocol';
import type { Simulator } from '../simulator/simulator';

export function isSetupAddress(address: string): boolean {
  return DRIVERS.some(({ wifiSetup }) => wifiSetup?.addresses.includes(address));
}

/** The network as the web app sees it: the simulator, the robots that were named, and nothing else. */
export class ReachableRobots {
  constructor(
    private readonly simulator: Simulator,
    private readonly named: RelayedRobot[],
  ) {}

  add(robot: RelayedRobot): void {
    this.named.push(robot);
  }

  list(): RelayedRobot[] {
    const { simulator, named } = this;
    const robots = simulator.device.robot.access.onHomeNetwork ? [simulator, ...named] : named;
    return [...new Set(robots.map(({ address }) => address))].map((address) => ({ address }));
  }

  /** Where a request for `address` really goes, or null where it goes nowhere. */
  destinationOf(address: string): string | null {
    if (!isSetupAddress(address))
      return this.list().some((robot) => robot.address === address) ? address : null;
    const { device, setupNetworkAddress } = this.simulator;
    const isSimulators = driverOf(device.family).wifiSetup?.addresses.includes(address);
    return isSimulators && device.robot.access.onSetupNetwork ? setupNetworkAddress : null;
  }
}
