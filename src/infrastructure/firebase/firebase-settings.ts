import type { FirebaseOptions } from 'firebase/app';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. Set it in .env; .env.example lists all settings.`);
  return value;
}

/** Expo inlines these variables at build time, and only where each one is spelled out in full. */
export function readFirebaseSettings(): FirebaseOptions {
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
}
