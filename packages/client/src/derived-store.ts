export { derivedStore, reuse } from './state/derived-store';
