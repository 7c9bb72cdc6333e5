import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { PairingFlow, type PairingState } from '@/lib/pairing/pairing-flow';
import { listRobots, type Candidate } from '@/lib/pairing/recognise';
import { askForWifiName } from '@/lib/platform/lan';
import { useHousehold } from './household';

/** A robot that is paired already is on the Wi-Fi, so its pairing starts there. */
export function usePairing(forKnownRobot: boolean): { flow: PairingFlow; state: PairingState } {
  const household = useHousehold();
  const [flow] = useState(() => {
    const started = new PairingFlow(household);
    if (forKnownRobot) started.goTo({ name: 'existing' });
    return started;
  });
  useEffect(() => () => flow.cancel(), [flow]);
  return { flow, state: useStore(flow.store) };
}

/** Read before the user leaves for the robot's own network. Null without the permission, which blocks nothing. */
export function usePhoneSsid(): string | null {
  return useQuery({ queryKey: ['phone-ssid'], queryFn: askForWifiName, gcTime: 0 }).data ?? null;
}

export function useRobotsNearby(): { robots: Candidate[]; searching: boolean; searchAgain(): void } {
  const { env } = useHousehold();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['robots-nearby'],
    queryFn: ({ signal }) => listRobots(env, signal),
    gcTime: 0,
  });
  return { robots: data ?? [], searching: isFetching, searchAgain: () => void refetch() };
}
