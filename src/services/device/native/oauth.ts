import { authorize, type AppAuthError } from 'react-native-app-auth';
import type { OAuthAdapter } from '../types';

// The scheme is also declared in android/app/build.gradle and ios/Dogear/Info.plist.
const REDIRECT_URL = 'app.dogear:/oauth2redirect';

// The library has no code for a closed browser. Android names it; iOS gives AppAuth's general
// error -3 inside a localised sentence.
const CANCELLATION_PATTERN =
  /User cancelled flow|Data intent is null|org\.openid\.appauth\.general\D+3\b/;

const isCancellation = ({ code, message }: AppAuthError) =>
  code === 'access_denied' || CANCELLATION_PATTERN.test(message);

export const createOAuthAdapter = (googleClientId: string | undefined): OAuthAdapter => ({
  async requestGoogleIdToken() {
    if (!googleClientId) {
      throw new Error(
        'sign in with Google: GOOGLE_IOS_CLIENT_ID or GOOGLE_ANDROID_CLIENT_ID is unset',
      );
    }
    try {
      const { idToken } = await authorize({
        issuer: 'https://accounts.google.com',
        clientId: googleClientId,
        redirectUrl: REDIRECT_URL,
        scopes: ['openid', 'email', 'profile'],
        additionalParameters: { prompt: 'select_account' },
      });
      return idToken;
    } catch (error) {
      if (isCancellation(error as AppAuthError)) {
        return null;
      }
      throw error;
    }
  },
});
