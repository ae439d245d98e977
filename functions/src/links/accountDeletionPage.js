import { DELETION_EFFECTS } from '../../shared/deletionEffects.js';

const REQUEST_SUBJECT = 'Delete my Dapple account';

/** Google Play requires a page where a user without the app can request the deletion. */
export function getAccountDeletionPage(supportEmail) {
  return {
    title: 'Delete your Dapple account',
    sections: [
      {
        heading: 'In the app',
        steps: [
          'Sign in, and tap your profile photo at the top of the screen.',
          'Tap Settings, then Delete account.',
          'Tap Delete my account and confirm. It happens right away, and can’t be undone.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          `Write to ${supportEmail} from the address you sign in with. We’ll reply to check that it’s you, and then delete the account.`,
        ],
        action: {
          label: 'Request deletion',
          url: `mailto:${supportEmail}?subject=${encodeURIComponent(REQUEST_SUBJECT)}`,
        },
      },
      ...DELETION_EFFECTS,
    ],
  };
}
