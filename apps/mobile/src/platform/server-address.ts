export { builtInServerUrl } from './build-settings';

/** A phone can be pointed at any server; a page belongs to the one that served it. */
export const fixedServerUrl: string | null = null;
