import { APP_LINK_PATH_PREFIXES } from '../../shared/links.js';

/** The content of `/.well-known/apple-app-site-association`. */
export function getAppleAssociation({ iosAppId }) {
  const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
}

/** The content of `/.well-known/assetlinks.json`. */
export function getAndroidAssociation({ androidPackage, androidFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}
