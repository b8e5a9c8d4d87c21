import { invite, renewLink, withdrawInvite } from './invites';
import { editMember, listTeam } from './members';

export const teamHandlers = {
  invite,
  listTeam,
  renewLink,
  setMemberState: editMember,
  withdrawInvite,
};
