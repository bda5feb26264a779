import type {ExpoConfig} from 'expo/config';

const APP_ID = 'app.nanmai';
const BRAND_COLOR = '#D4144A';
const LIGHT_BACKGROUND_COLOR = '#F7F6F7';
const DARK_BACKGROUND_COLOR = '#131215';

const PHOTO_PERMISSION_TEXTS = {
  en: 'Nanmai saves the recap images you make to your photo library.',
  ja: '作成したまとめ画像を写真ライブラリに保存するために使用します。',
};

// The app requests add-only access. NSPhotoLibraryUsageDescription is set because the binary links the read API.
function createLocale(photoPermissionText: string): {ios: Record<string, string>} {
  return {
    ios: {NSPhotoLibraryAddUsageDescription: photoPermissionText, NSPhotoLibraryUsageDescription: photoPermissionText},
  };
}

const config: ExpoConfig = {
  name: 'Nanmai',
  slug: 'nanmai',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: {en: createLocale(PHOTO_PERMISSION_TEXTS.en), ja: createLocale(PHOTO_PERMISSION_TEXTS.ja)},
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and the libraries' manifests declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-localization', {supportedLocales: Object.keys(PHOTO_PERMISSION_TEXTS), supportsRTL: false}],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_PERMISSION_TEXTS.en,
        savePhotosPermission: PHOTO_PERMISSION_TEXTS.en,
        granularPermissions: [],
      },
    ],
    [
      'expo-notifications',
      {icon: './assets/images/notification-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false},
    ],
    ['expo-secure-store', {configureAndroidBackup: false, faceIDPermission: false}],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {image: './assets/images/splash.png', backgroundColor: DARK_BACKGROUND_COLOR},
      },
    ],
    './plugins/withAndroidBackupRules/withAndroidBackupRules.ts',
  ],
};

export default config;
