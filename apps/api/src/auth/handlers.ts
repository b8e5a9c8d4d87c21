export { changePassword, editProfile, me } from './profile';
export { acceptInvite, checkLink, setUp, signIn, signOut } from './sign-in';
