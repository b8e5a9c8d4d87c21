import type { RouteName } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import * as attentionHandlers from '../attention/handlers';
import * as authHandlers from '../auth/handlers';
import { customerHandlers } from '../customers/handlers';
import * as notificationHandlers from '../notifications/handlers';
import * as shopHandlers from '../shop/handlers';
import { stepHandlers } from '../steps/handlers';
import * as taskHandlers from '../tasks/handlers';
import * as teamHandlers from '../team/handlers';
import * as trackingHandlers from '../tracking/handlers';
import * as visitHandlers from '../visits/handlers';
import { appSettings, health } from './server-info';

/** One handler for each entry of the domain's route table, under the same name. */
export const handlers: { [Name in RouteName]: Handler<Name> } = {
  health,
  appSettings,
  ...attentionHandlers,
  ...authHandlers,
  ...customerHandlers,
  ...notificationHandlers,
  ...shopHandlers,
  ...stepHandlers,
  ...taskHandlers,
  ...teamHandlers,
  ...trackingHandlers,
  ...visitHandlers,
};
