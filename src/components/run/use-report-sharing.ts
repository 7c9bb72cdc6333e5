import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { reportName as nameForReport } from '@/lib/map/report-name';
import { shareView } from '@/lib/platform/share';
import type { CleaningRun } from '@/lib/robot/model';
import { useSession } from '@/store/robot';
import { showWarning } from '@/store/toasts';
import { shownName } from '@/text/naming';
import { reportFileName, reportText } from '@/text/report';

interface Sharing {
  /** The name to print, while there is a report to draw. */
  reportName: string | null;
  start(): void;
  shareOnceLaidOut(view: View): void;
}

const nextFrame = (): Promise<unknown> => new Promise(requestAnimationFrame);

/** The report is drawn only for as long as it takes to share it, and nothing about it is stored. */
export function useReportSharing(run: CleaningRun): Sharing {
  const { slot, tokens } = useSession();
  const [reportName, setReportName] = useState<string | null>(null);
  const sharing = useRef(false);
  const fail = (): void => showWarning(reportText.failed);
  return {
    reportName,
    start() {
      tokens
        .get()
        .then((token) => setReportName(shownName({ name: nameForReport(slot.get().profile, token) })), fail);
    },
    shareOnceLaidOut(view) {
      if (sharing.current) return;
      sharing.current = true;
      // Laid out is not yet painted.
      void nextFrame()
        .then(nextFrame)
        .then(() => shareView(view, reportFileName(run.startedAt), reportText.heading))
        .catch(fail)
        .then(() => {
          sharing.current = false;
          setReportName(null);
        });
    },
  };
}
