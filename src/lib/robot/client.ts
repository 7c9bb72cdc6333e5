import type { Command, FloorMap, LogPage, RobotStatus, RunCoverage, Schedule, ScheduleEntry } from './model';

/** What one robot can do. Screens ask this, never which make it is. */
export interface Capabilities {
  /** Whether it can store a name for the household. */
  holdsName: boolean;
  spot: boolean;
  /** `switch`: entries can be read and turned on or off, but not added, changed or deleted. */
  schedule: 'edit' | 'switch' | 'none';
  progress: 'exact' | 'estimate';
  area: 'exact' | 'approximate';
  /** `observed`: it keeps no list of runs, so History holds what this phone saw or could work out. */
  history: 'kept' | 'observed';
}

export interface StreamListener {
  onStatus(status: RobotStatus): void;
  /** Any bytes at all, keep-alives included. */
  onAlive(): void;
}

export interface StatusStream {
  /** The stream has dropped when it is silent for this long. */
  silenceLimitMs: number;
  /** How often to read the status all the same, where the stream leaves parts of it out. */
  rereadMs?(status: RobotStatus): number;
  /** Settles when the stream ends or `signal` aborts. */
  follow(listener: StreamListener, signal: AbortSignal): Promise<void>;
}

/**
 * One connection to one robot. Every call fails with a `RobotError`. A client is made anew at each
 * connect, and `getStatus` is always its first call.
 */
export interface RobotClient {
  capabilities: Capabilities;
  stream?: StatusStream;

  getStatus(): Promise<RobotStatus>;
  /** Sends a command once and never again. Gives the status where the answer carries one. */
  send(command: Command): Promise<RobotStatus | null>;
  /** For robots that accept a command and fail it afterwards: throws once it has failed. */
  checkCommand?(commandId: string): Promise<void>;

  /** Gives the name as the robot stored it. Fails as `refused` where the robot cannot hold it. */
  setName(name: string): Promise<string>;
  readLog(afterSeq: number): Promise<LogPage>;

  /** For robots whose status does not name the map: reads the current one and gives its id. */
  surveyMap?(): Promise<string | null>;
  getMap(mapId: string): Promise<FloorMap>;
  /** Fails as `not_found` where the robot has no record of that run's floor. */
  getCoverage(runId: string): Promise<RunCoverage>;

  /** The robot gives a new entry an id of its own, so one whose answer was lost is known only by its content. */
  choosesEntryIds?: boolean;
  getSchedule(): Promise<Schedule>;
  /** Fails as `schedule_changed`, with nothing written, unless the robot still holds `baseVersion`. */
  putSchedule(baseVersion: string, entries: ScheduleEntry[]): Promise<Schedule>;
  /** For robots that keep their times in UTC: moves them after a clock change. True if any moved. */
  realignSchedule?(): Promise<boolean>;
  setTimeZone?(timeZone: string): Promise<Schedule>;
  setClock?(now: number): Promise<void>;

  /** Revokes this phone's token, where the robot issues tokens. */
  unpair?(): Promise<void>;
}
