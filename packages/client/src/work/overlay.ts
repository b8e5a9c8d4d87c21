export { type Visit, visitAmong } from '../state/overlay';
