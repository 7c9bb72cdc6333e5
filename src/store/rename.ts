import type { RobotSession } from '@/lib/household/robot-session';
import { NAME_STATE_TEXT, namingText, shownName } from '@/text/naming';
import { words } from '@/text/words';
import { showToast, showWarning } from './toasts';

/** Says that a rename is done, and how far it has got, with Undo. It goes once the name changes again. */
export function offerUndo(session: RobotSession, formerName: string): void {
  const { name } = session.slot.get().profile;
  if (name === formerName) return;
  const undo = async (): Promise<void> => {
    if (!(await session.rename(formerName))) showWarning(namingText.notStored);
  };
  showToast({
    id: `rename ${session.slot.id}`,
    content() {
      const { profile, link } = session.slot.get();
      if (profile.name !== name) return null;
      // While connected, "not sent yet" would only flash for the length of one request.
      const isSending = profile.nameState === 'unsent' && link.state === 'connected';
      const detail = (!isSending && NAME_STATE_TEXT[profile.nameState]) || undefined;
      return { tone: 'blue', title: namingText.renamed(shownName(profile)), detail };
    },
    action: { label: words.undo, run: () => void undo() },
  });
}
