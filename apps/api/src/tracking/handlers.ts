import { listLive } from './live';
import { sendPings } from './pings';
import { getTrail } from './trail';

export const trackingHandlers = { getTrail, listLive, sendPings };
