export { type Server, startServer } from './server';
export { readSettings } from './foundation/settings';
