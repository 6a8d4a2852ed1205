const { AndroidConfig } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// DETECT_SCREEN_CAPTURE must not be listed: expo-screen-capture throws at startup without it.
const UNUSED_PERMISSIONS = [
  // The project template, expo-file-system and expo-screen-capture
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Firebase Messaging and the install referrer, which expo-notifications links
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications links
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Debug builds keep INTERNET to reach Metro.
const RELEASE_MANIFEST = `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withMinimalAndroidPermissions = (config) =>
  withAndroidSourceFile(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS),
    {
      relativePath: 'release/AndroidManifest.xml',
      contents: RELEASE_MANIFEST,
    },
  );

module.exports = withMinimalAndroidPermissions;
