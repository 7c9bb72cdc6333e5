import { useState } from 'react';
import type { Marker } from '@/lib/map/markers';

/** The markers whose sheet is open. They are looked up anew, so that a fault that has cleared says so. */
export function useMarkerChoice(markers: Marker[]): [Marker[], choose: (chosen: Marker[]) => void] {
  const [ids, setIds] = useState<string[]>([]);
  return [
    ids.flatMap((id) => markers.find((marker) => marker.id === id) ?? []),
    (chosen) => setIds(chosen.map(({ id }) => id)),
  ];
}
