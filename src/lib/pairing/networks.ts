import type { WifiNetwork } from '@/lib/robot/model';

const MAX_LISTED = 12;

/** One row a name, strongest first. Hidden networks have no name to list. */
export function networksToList(networks: WifiNetwork[]): WifiNetwork[] {
  const strongestFirst = [...networks].sort((a, b) => (b.signalDbm ?? -999) - (a.signalDbm ?? -999));
  const isFirstOfName = ({ ssid }: WifiNetwork, index: number): boolean =>
    ssid.trim() !== '' && strongestFirst.findIndex((other) => other.ssid === ssid) === index;
  return strongestFirst.slice(0, 200).filter(isFirstOfName).slice(0, MAX_LISTED);
}

/** The network that a typed name means, forgiving spaces around it and letter case. */
export function networkNamed(typed: string, networks: WifiNetwork[]): WifiNetwork | undefined {
  const loose = (ssid: string): string => ssid.normalize('NFC').trim().toLowerCase();
  return (
    networks.find(({ ssid }) => ssid === typed) ?? networks.find(({ ssid }) => loose(ssid) === loose(typed))
  );
}
