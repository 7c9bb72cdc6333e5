import type { RobotSlot } from '@/lib/household/robot-state';
import { readName } from '@/lib/robot/name';

/** Shows the new name at once. False, with the old name back, where it is no name or could not be stored. */
export async function rename(slot: RobotSlot, typed: string): Promise<boolean> {
  const { name, problem } = readName(typed);
  if (problem) return false;
  const before = slot.get().profile;
  if (name === before.name && before.nameState === 'shared') return true;
  if (await slot.save('profile', { ...before, name, nameState: 'unsent' })) return true;
  const { profile } = slot.get();
  if (profile.name === name)
    slot.set({ profile: { ...profile, name: before.name, nameState: before.nameState } });
  return false;
}
