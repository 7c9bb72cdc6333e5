import type { RobotState } from '@/lib/household/robot-state';
import { faultOf, type Fault } from '@/lib/robot/faults';
import type { Place } from '@/lib/robot/model';
import { isWorthTelling, openEpisodeOf, type EpisodeRow } from './episodes';

/** The fault that holds now, or did at the last sighting, where it is one that the user should know of. */
export function standingProblemOf({ sighting }: Pick<RobotState, 'sighting'>): Fault | null {
  const fault = sighting && faultOf(sighting.status);
  return fault && (isWorthTelling(fault.severity) || sighting.status.state === 'error') ? fault : null;
}

/** Its row. There is none for the moment between the status and the log. */
export function standingEpisodeOf(robot: RobotState): EpisodeRow | undefined {
  const fault = standingProblemOf(robot);
  return fault ? openEpisodeOf(robot.history.events, fault.code) : undefined;
}

/** Where a fault happened, if there is a map to show it on. A halted robot is still there. */
export function placeToShow({ maps, sighting }: RobotState, row: EpisodeRow | undefined): Place | null {
  if (maps.currentMapId === null) return null;
  if (row?.place) return row.place;
  const { state, position } = sighting?.status ?? {};
  const isStillThere = row?.episode.open !== false && state === 'error';
  return isStillThere && position ? { mapId: maps.currentMapId, x: position.x, y: position.y } : null;
}
