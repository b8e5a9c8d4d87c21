import type { RouteName } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { attentionHandlers } from '../attention/handlers';
import { authHandlers } from '../auth/handlers';
import { customerHandlers } from '../customers/handlers';
import { notificationHandlers } from '../notifications/handlers';
import { shopHandlers } from '../shop/handlers';
import { stepHandlers } from '../steps/handlers';
import { taskHandlers } from '../tasks/handlers';
import { teamHandlers } from '../team/handlers';
import { trackingHandlers } from '../tracking/handlers';
import { visitHandlers } from '../visits/handlers';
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
