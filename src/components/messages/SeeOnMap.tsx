import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/Button';
import type { EpisodeRow } from '@/lib/messages/episodes';
import { placeToShow } from '@/lib/messages/standing-problem';
import { openPlaceOnMap } from '@/store/navigation';
import { useRobot } from '@/store/robot';
import { words } from '@/text/words';

/** Hidden where there is no map or no position. */
export function SeeOnMap({ row }: { row: EpisodeRow | undefined }): ReactElement | null {
  const place = useRobot(useShallow((robot) => placeToShow(robot, row)));
  return (
    place && (
      <Button
        icon={MapPin}
        label={words.seeOnMap}
        onPress={() => openPlaceOnMap(place, row?.runId ?? null)}
      />
    )
  );
}
