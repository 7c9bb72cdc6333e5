import * as z from 'zod/mini';
import type { Capabilities } from '@/lib/robot/client';
import { FAILURE_KINDS, type Failure } from '@/lib/robot/errors';
import {
  EVENT_TYPES,
  OBSTACLE_TYPES,
  ROBOT_STATES,
  RUN_KINDS,
  RUN_RESULTS,
  type CleaningRun,
  type LogPosition,
  type Obstacle,
  type RobotEvent,
  type RobotStatus,
  type Schedule,
  type ScheduleEntry,
} from '@/lib/robot/model';

/** The data model as it is stored. A change here is a change of the storage format. */

const maybeText = z.nullable(z.string());
const maybeNumber = z.nullable(z.number());
/** Beyond a `Date`'s range, formatting it throws. */
export const instantSchema = z.number().check(z.gte(-8.64e15), z.lte(8.64e15));
const maybeInstant = z.nullable(instantSchema);
const pointShape = { x: z.number(), y: z.number() };

export const pointSchema = z.object(pointShape);

export const logPositionSchema = z.object({
  epoch: z.string(),
  seq: z.int(),
}) satisfies z.ZodMiniType<LogPosition>;

export const statusSchema = z.object({
  state: z.enum(ROBOT_STATES),
  batteryPercent: z.number(),
  charging: z.boolean(),
  run: z.nullable(
    z.object({
      id: z.string(),
      kind: z.enum(RUN_KINDS),
      progressPercent: maybeNumber,
      elapsedSec: maybeNumber,
    }),
  ),
  errorCode: maybeText,
  vendorCode: maybeText,
  message: z.string(),
  messageAt: maybeInstant,
  robotTime: maybeInstant,
  position: z.nullable(z.object({ ...pointShape, heading: z.number() })),
  name: maybeText,
  mapId: maybeText,
  latestRunId: maybeText,
  log: logPositionSchema,
  scheduleVersion: maybeText,
}) satisfies z.ZodMiniType<RobotStatus>;

export const runSchema = z.object({
  id: z.string(),
  kind: z.enum(RUN_KINDS),
  startedAt: maybeInstant,
  endedAt: maybeInstant,
  durationSec: maybeNumber,
  areaM2: maybeNumber,
  result: z.enum(RUN_RESULTS),
  errorCode: maybeText,
  obstacleCount: maybeNumber,
  spot: z.nullable(pointSchema),
}) satisfies z.ZodMiniType<CleaningRun>;

export const eventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  code: maybeText,
  vendorCode: maybeText,
  text: z.string(),
  at: maybeInstant,
  runId: maybeText,
  place: z.nullable(z.object({ ...pointShape, mapId: z.string() })),
}) satisfies z.ZodMiniType<RobotEvent>;

export const obstacleSchema = z.object({
  ...pointShape,
  id: z.string(),
  type: z.enum(OBSTACLE_TYPES),
  note: z.string(),
  at: maybeInstant,
}) satisfies z.ZodMiniType<Obstacle>;

export const scheduleEntrySchema = z.object({
  id: z.string(),
  weekdays: z.array(z.int().check(z.gte(1), z.lte(7))),
  startTime: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  enabled: z.boolean(),
}) satisfies z.ZodMiniType<ScheduleEntry>;

export const scheduleSchema = z.object({
  version: z.string(),
  timeZone: maybeText,
  entries: z.array(scheduleEntrySchema),
}) satisfies z.ZodMiniType<Schedule>;

export const capabilitiesSchema = z.object({
  holdsName: z.boolean(),
  spot: z.boolean(),
  schedule: z.enum(['edit', 'switch', 'none']),
  progress: z.enum(['exact', 'estimate']),
  area: z.enum(['exact', 'approximate']),
  history: z.enum(['kept', 'observed']),
}) satisfies z.ZodMiniType<Capabilities>;

export const failureSchema = z.object({
  kind: z.enum(FAILURE_KINDS),
  code: maybeText,
  text: z.string(),
}) satisfies z.ZodMiniType<Failure>;
