import { listVisits } from './read';

export const visitHandlers = { listVisits };
