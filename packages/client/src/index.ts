export { type Api, type ApiOptions, type Body, createApi, type Query } from './api/api';
export { ApiError, type AuthLoss, NetworkError } from './api/errors';
export { createPushGateway, type PushGateway } from './live/push-gateway';
export { watchChanges } from './live/watch-changes';
export { oneAtATime } from './one-at-a-time';
export { type LocalDatabase, openLocalDatabase, type SqlConnection } from './storage/database';
export { openTechnician, type Technician } from './technician';
export { type DeviceClock, systemClock } from './time/device-clock';
export { createServerClock, type ServerClock } from './time/server-clock';
export type { Tracker, TrackerState } from './tracking/tracker';
export type {
  Notice,
  QueuedStep,
  StepResult,
  SyncMark,
  Work,
  WorkState,
  WorkTask,
} from './work/types';
