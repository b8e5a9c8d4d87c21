import { changePassword, editProfile, me } from './profile';
import { acceptInvite, setUp, signIn, signOut } from './sign-in';

export const authHandlers = {
  changePassword,
  editProfile,
  me,
  acceptInvite,
  setUp,
  signIn,
  signOut,
};
