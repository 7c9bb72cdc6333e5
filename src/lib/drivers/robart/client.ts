import { REQUEST_TIMEOUT_MS } from '@/lib/net/http';
import type { RobotClient } from '@/lib/robot/client';
import type { ClientContext } from '../driver';
import { Atlas } from './atlas';
import { Chronicle } from './chronicle';
import { Commander } from './commander';
import { findFeatures } from './features';
import { NameKeeper } from './name-keeper';
import { BACKGROUND } from './request-queue';
import { setTimePath } from './robot-time';
import { openRunMemory } from './run-memory';
import { readSchedule, switchEntries } from './schedule';
import type { Session } from './session';
import { StatusReader } from './status-reader';
import { Wire } from './wire';

export async function createRobartClient(context: ClientContext): Promise<RobotClient> {
  const { clock } = context;
  const wire = new Wire(context);
  const robotId = await wire.confirmIdentity(BACKGROUND);
  const features = await findFeatures(wire, context);
  const session: Session = { context, wire, features, runs: openRunMemory(context.notebook) };
  const atlas = new Atlas(session);
  const chronicle = new Chronicle(context, features, session.runs);
  const commander = new Commander(session);
  const names = new NameKeeper(session, robotId.name);
  const statusReader = new StatusReader(session, { atlas, chronicle, commander, names });

  return {
    capabilities: {
      holdsName: features.name,
      spot: true,
      schedule: features.schedule ? 'switch' : 'none',
      progress: 'estimate',
      area: 'approximate',
      history: features.tasks ? 'kept' : 'observed',
    },

    getStatus: () => statusReader.read(),
    send: (command) => commander.send(command),
    checkCommand: (commandId) => commander.check(commandId),

    setName: (name) => names.rename(name),
    readLog: async (afterSeq) => chronicle.journal.page(afterSeq),

    surveyMap: () => atlas.survey(),
    getMap: (mapId) => atlas.getMap(mapId),
    getCoverage: (runId) => atlas.getCoverage(runId),

    getSchedule: () => readSchedule(session),
    putSchedule: (baseVersion, entries) => switchEntries(session, baseVersion, entries),
    async setClock(now) {
      // A time that has waited long in the queue is wrong, so it goes first or not at all.
      const dueAt = clock.now() + REQUEST_TIMEOUT_MS;
      await wire.call(setTimePath(now, context.phoneTimeZone()), { lane: 'status', deadline: () => dueAt });
    },
  };
}
