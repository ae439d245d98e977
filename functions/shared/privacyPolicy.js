import { MIN_AGE_YEARS } from './accounts.js';

const SECTIONS = [
  {
    heading: 'The short version',
    paragraphs: [
      'Editing happens on your phone, and a photo leaves it only when you share it. Dapple has no ads or trackers, and we don’t sell your data.',
    ],
  },
  {
    heading: 'What we store',
    bullets: [
      'Your e-mail address, name, profile photo and settings',
      'The photos you post, with their captions and locations, and your albums, comments and likes',
      'Your friendships, blocks and reports',
      'An encrypted access key for each network you link, never your password there',
      'The addresses you send e-mail to, for about 30 days',
      'Short-lived server logs, including your IP address, to keep Dapple secure',
    ],
  },
  {
    heading: 'Who sees it',
    paragraphs: [
      'You choose the audience of each photo and album, and can change it at any time. Anything public can be seen by anyone, with or without an account. Your name and profile photo appear beside what you share, even when your profile is private.',
      'Our moderators look at content when it is reported, or when the law requires it.',
    ],
  },
  {
    heading: 'Location',
    paragraphs: [
      'Camera details and GPS tags are removed from every image file you share. A photo’s location is stored separately, and is hidden from other people unless you choose to show it.',
      'With your permission, the map sends your position to our server to find photos nearby. It isn’t saved to your account.',
    ],
  },
  {
    heading: 'Who helps us run Dapple',
    paragraphs: [
      'Google Firebase provides sign-in, our database and our servers. Other providers store image files and deliver e-mail. They handle your data only on our behalf, and may do so outside your country. A network you link receives only what you post to it.',
    ],
  },
  {
    heading: 'How long we keep it',
    paragraphs: [
      'We keep your content until you delete it. Deleting your account in Settings removes your profile, photos, albums, comments, likes, friendships and linked networks. Reports are kept without your identity.',
    ],
  },
  {
    heading: 'Your rights',
    paragraphs: [
      'You can correct or delete your data in the app. To get a copy of it, or to object to how it is used, contact support. You can also complain to your local data protection authority.',
      `Accounts aren’t for children under ${MIN_AGE_YEARS}. Tell us if a child has one, and we’ll delete it.`,
    ],
  },
];

export const PRIVACY_POLICY = { title: 'Privacy policy', sections: SECTIONS };
