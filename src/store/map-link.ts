import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Sought } from '@/lib/map/floor-choice';

type Params = Partial<Record<keyof Sought, string>>;

const NO_PLACE: Params = { mapId: undefined, x: undefined, y: undefined, runId: undefined };

function soughtIn({ mapId, x, y, runId }: Params): Sought | null {
  const point = { x: parseFloat(x ?? ''), y: parseFloat(y ?? '') };
  const isWhole = typeof mapId === 'string' && Number.isFinite(point.x) && Number.isFinite(point.y);
  return isWhole ? { mapId, ...point, runId: runId || null } : null;
}

/**
 * The place that "See on map" led to, until it is dismissed or the tab is left. It is taken out of the
 * route at once, so that the same link counts as new the second time.
 */
export function useSoughtPlace(): [Sought | null, dismiss: () => void] {
  const navigation = useNavigation<{
    setParams(params: Params): void;
    addListener(event: 'blur', listener: () => void): () => void;
  }>();
  const linked = soughtIn(useLocalSearchParams<Params>());
  const link = linked && JSON.stringify(linked);
  const [sought, setSought] = useState(linked);
  const [lastLink, setLastLink] = useState(link);
  if (link !== lastLink) {
    setLastLink(link);
    if (linked) setSought(linked);
  }
  useEffect(() => {
    if (link) navigation.setParams(NO_PLACE);
  }, [link, navigation]);
  useEffect(() => navigation.addListener('blur', () => setSought(null)), [navigation]);
  return [sought, () => setSought(null)];
}
