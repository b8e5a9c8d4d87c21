import type * as Phone from './background-poll';

// A closed page runs nothing.

export const receivePolls: typeof Phone.receivePolls = () => {};
export const startPolls: typeof Phone.startPolls = async () => {};
export const stopPolls: typeof Phone.stopPolls = async () => {};
