import { invite, renewLink, withdrawInvite } from './invites';
import { editMember, listTeam } from './members';
import { listWorkTotals } from './totals';

export const teamHandlers = {
  invite,
  listTeam,
  listWorkTotals,
  renewLink,
  setMemberState: editMember,
  withdrawInvite,
};
