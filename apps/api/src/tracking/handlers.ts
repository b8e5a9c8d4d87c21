import { getTrail, listLive } from './map';
import { sendPings } from './pings';

export const trackingHandlers = { getTrail, listLive, sendPings };
