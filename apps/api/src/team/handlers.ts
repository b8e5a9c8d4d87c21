export { invite, renewLink, withdrawInvite } from './invites';
export { editMember as setMemberState, listTeam } from './members';
