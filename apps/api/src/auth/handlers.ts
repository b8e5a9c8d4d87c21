import { changePassword, editProfile, me } from './profile';
import { acceptInvite, checkLink, setUp, signIn, signOut } from './sign-in';

export const authHandlers = {
  changePassword,
  editProfile,
  me,
  acceptInvite,
  checkLink,
  setUp,
  signIn,
  signOut,
};
