export type { Context } from './state/context';
