import type { GoogleAuthorizer } from '@pos/api-clients';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

/** Not called at startup, because it fails in an iOS build that has no client id. */
function configureSignIn() {
  GoogleSignin.configure({
    scopes: ['https://www.googleapis.com/auth/drive.file'],
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
}

export const googleAuthorizer: GoogleAuthorizer = {
  async signIn() {
    configureSignIn();
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    return data?.user.email ?? null;
  },
  // Never `revokeAccess`: the app would lose its access to the backups that it has uploaded.
  async signOut() {
    configureSignIn();
    await GoogleSignin.signOut();
  },
  async getAccessToken() {
    configureSignIn();
    const { data } = await GoogleSignin.signInSilently();
    return data && (await GoogleSignin.getTokens()).accessToken;
  },
  async clearAccessToken(accessToken) {
    await GoogleSignin.clearCachedAccessToken(accessToken);
  },
};
