import type { CleaningRun, FloorMap, OpenRun, RunCoverage } from '@/lib/robot/model';
import { coveredAreaM2 } from './grid';

export type RunFigures = Pick<CleaningRun, 'areaM2' | 'durationSec' | 'obstacleCount'>;

/** A run's coverage with the map that it belongs to. */
export interface RunFloor {
  map: FloorMap;
  coverage: RunCoverage;
  /** False where the coverage was fetched before the run's end. */
  final: boolean;
}

/** Null stands for what nobody reported. */
export function runFigures(run: CleaningRun, floor: RunFloor | null, open: OpenRun | null): RunFigures {
  const covered = floor && coveredAreaM2(floor.map, floor.coverage.bits);
  const marked = floor && floor.coverage.obstacles.length;
  // The log holds a running run as it was at its start.
  if (run.result === 'running')
    return {
      areaM2: covered,
      durationSec: open?.id === run.id ? open.elapsedSec : null,
      obstacleCount: marked,
    };
  return {
    areaM2: floor?.final ? covered : (run.areaM2 ?? covered),
    durationSec: run.durationSec,
    obstacleCount: run.obstacleCount ?? marked,
  };
}
