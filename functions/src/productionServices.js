import { createPublicNetworkAccess } from './crossPosts/publicNetworkAccess.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createPmtilesSource } from './map/pmtilesSource.js';
import { createS3BlobStore } from './media/s3BlobStore.js';

export const SETTING_NAMES = [
  'WEB_URL',
  'OPERATOR_EMAIL',
  'SUPPORT_EMAIL',
  'MAIL_FROM',
  'S3_ENDPOINT',
  'S3_REGION',
  'S3_BUCKET',
  'MAP_ARCHIVE_URL',
  'IOS_APP_ID',
  'ANDROID_PACKAGE',
  'ANDROID_FINGERPRINTS',
];
export const SECRET_NAMES = [
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
  'SMTP_URL',
  'NETWORK_TOKEN_SECRET',
];

/** `getSetting(name)` returns a setting or secret above, or the optional `APP_STORE_URL`. */
export function createProductionServices(getSetting) {
  return {
    blobStore: createS3BlobStore({
      endpoint: getSetting('S3_ENDPOINT'),
      region: getSetting('S3_REGION'),
      bucket: getSetting('S3_BUCKET'),
      accessKeyId: getSetting('S3_ACCESS_KEY_ID'),
      secretAccessKey: getSetting('S3_SECRET_ACCESS_KEY'),
    }),
    mailer: createSmtpMailer({ url: getSetting('SMTP_URL'), from: getSetting('MAIL_FROM') }),
    tileSource: createPmtilesSource(getSetting('MAP_ARCHIVE_URL')),
    networkAccess: createPublicNetworkAccess(),
    config: {
      webUrl: getSetting('WEB_URL').replace(/\/+$/, ''),
      operatorEmail: getSetting('OPERATOR_EMAIL'),
      supportEmail: getSetting('SUPPORT_EMAIL'),
      tokenSecret: getSetting('NETWORK_TOKEN_SECRET'),
      appLinks: {
        appStoreUrl: getSetting('APP_STORE_URL'),
        iosAppId: getSetting('IOS_APP_ID'),
        androidPackage: getSetting('ANDROID_PACKAGE'),
        androidFingerprints: getSetting('ANDROID_FINGERPRINTS')
          .split(/[\s,]+/)
          .filter(Boolean),
      },
    },
  };
}
