import { fetchAnswer } from '@/lib/net/fetch-transport';
import { RELAY_FAILURE_HEADER, relayPath } from '@/lib/net/relay-protocol';
import type { Transport } from '@/lib/net/transport';
import { RobotError } from '@/lib/robot/errors';

export const transport: Transport = async (request) => {
  const answer = await fetchAnswer(relayPath(request.address, request.path), request);
  if (RELAY_FAILURE_HEADER in answer.headers) throw new RobotError('no_answer');
  return answer;
};
