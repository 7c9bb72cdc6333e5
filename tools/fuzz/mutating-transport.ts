import type { Transport } from '@/lib/net/transport';
import type { Dice } from '@/testing/dice';
import { mutate } from './mutate';

const ODD_STATUSES = [0, 204, 302, 304, 400, 401, 403, 404, 409, 412, 422, 500];

/** Passes on a robot's real answers and stream events, and mutates each one for which `strikes` says so. */
export function mutatingTransport(transport: Transport, dice: Dice, strikes: () => boolean): Transport {
  const mutateEvent = (chunk: string): string =>
    dice.chance(0.8) ? chunk.replace(/(?<=^data: ).*$/m, (data) => mutate(data, dice)) : mutate(chunk, dice);
  return async ({ onText, ...request }) => {
    const answer = await transport({
      ...request,
      onText: onText && ((chunk) => onText(strikes() ? mutateEvent(chunk) : chunk)),
    });
    if (!strikes()) return answer;
    if (dice.chance(0.1)) return { ...answer, status: dice.pick(ODD_STATUSES), headers: {} };
    return { ...answer, text: mutate(answer.text, dice) };
  };
}
