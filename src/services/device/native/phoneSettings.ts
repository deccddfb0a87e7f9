import { Platform } from 'react-native';

interface PhoneSettings {
  apiUrl: string;
  googleClientId: string | undefined;
}

/** Validates the values that react-native-config compiled in from .env. */
export const parsePhoneSettings = (
  values: Record<string, string | undefined>,
  isDebugBuild: boolean,
): PhoneSettings => {
  const apiUrl = (values.API_URL ?? '').trim().replace(/\/+$/, '');
  const allowedPrefixes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some(prefix => apiUrl.startsWith(prefix))) {
    throw new Error(
      `read .env: API_URL="${apiUrl}" must start with ${allowedPrefixes.join(' or ')}`,
    );
  }
  const googleClientId =
    Platform.OS === 'ios' ? values.GOOGLE_IOS_CLIENT_ID : values.GOOGLE_ANDROID_CLIENT_ID;
  return { apiUrl, googleClientId };
};
