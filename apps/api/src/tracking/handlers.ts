export { listLive } from './live';
export { sendPings } from './pings';
export { getTrail } from './trail';
