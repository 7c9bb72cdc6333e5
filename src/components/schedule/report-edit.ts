import type { EditProblem } from '@/lib/schedule/schedule-editor';
import { showWarning } from '@/store/toasts';
import { editProblemText } from '@/text/schedule';

/** For an edit made with no form to show its problem in. */
export async function reportEdit(edit: Promise<EditProblem | null>): Promise<void> {
  const problem = await edit;
  if (problem) showWarning(editProblemText(problem));
}
