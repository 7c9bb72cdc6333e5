import { useShallow } from 'zustand/react/shallow';
import { headlineOf, type Headline } from '@/text/headline';
import { isAreaApproximate } from '@/text/runs';
import { useNow } from './now';
import { useRobot } from './robot';

export function useHeadline(): Headline {
  const now = useNow();
  return useRobot(
    useShallow((robot) =>
      headlineOf({
        ...robot,
        latestRun: robot.history.runs.at(-1),
        areaIsApproximate: isAreaApproximate(robot.profile),
        now,
      }),
    ),
  );
}
