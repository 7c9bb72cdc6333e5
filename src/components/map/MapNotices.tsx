import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Strip } from '@/components/ui/Strip';
import type { Marker } from '@/lib/map/markers';
import type { Point } from '@/lib/robot/model';
import { useNow } from '@/store/now';
import { useRobot, useSession } from '@/store/robot';
import { commandProblemText } from '@/text/commands';
import { failureText } from '@/text/failures';
import { mapText, markerLabel } from '@/text/map';
import { useLargeText } from '@/theme/typography';

interface Props {
  /** The place that a message led to. */
  sought: Point | null;
  holdsPlace: boolean;
  markers: Marker[];
  /** The pin's sheet tells of a failed spot clean itself. */
  hasPin: boolean;
  onDismissPlace(): void;
}

/** The strips above the map. */
export function MapNotices({ sought, holdsPlace, markers, hasPin, onDismissPlace }: Props): ReactElement {
  const now = useNow();
  const largeText = useLargeText();
  const { commander } = useSession();
  const mapProblem = useRobot((robot) => robot.mapProblem);
  const spot = useRobot(({ command }) => (command?.type === 'spot' ? command : null));
  const spotProblem = spot && !hasPin && commandProblemText(spot);
  const marker = sought && markers.findLast(({ x, y }) => x === sought.x && y === sought.y);
  return (
    <>
      {mapProblem && (
        <Strip
          tone="amber"
          title={mapText.notUpdated}
          detail={mapText.lastGoodKept(failureText(mapProblem))}
        />
      )}
      {spotProblem && <Strip tone="amber" {...spotProblem} onDismiss={() => commander.dismissProblem()} />}
      {/* With large text, this strip would push the place itself off the screen. */}
      {sought && holdsPlace && !largeText && (
        <Strip
          tone="neutral"
          icon={MapPin}
          title={mapText.place}
          detail={marker && markerLabel(marker, now)}
          onDismiss={onDismissPlace}
        />
      )}
      {sought && !holdsPlace && (
        <Strip
          tone="amber"
          title={mapText.placeLost}
          detail={mapText.placeLostDetail}
          onDismiss={onDismissPlace}
        />
      )}
    </>
  );
}
