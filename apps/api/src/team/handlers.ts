import { invite, listTeam, renewLink, setMemberState } from './members';

export const teamHandlers = { invite, listTeam, renewLink, setMemberState };
