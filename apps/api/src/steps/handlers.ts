import { confirmSeen, myWork } from './my-work';
import { addNote, transition } from './steps';

export const stepHandlers = { confirmSeen, myWork, addNote, transition };
