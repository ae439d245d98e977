import { MIN_AGE_YEARS } from './accounts.js';

const SECTIONS = [
  {
    heading: 'The short version',
    paragraphs: [
      'Your photos stay yours. Share only what you have the right to share, and treat people well. There is no tolerance on Dapple for objectionable content or abusive behavior.',
    ],
  },
  {
    heading: 'Your account',
    paragraphs: [
      `You can edit photos without an account. To create one, you must be at least ${MIN_AGE_YEARS}, or older if the law where you live requires it, and accept these terms.`,
      'Use an e-mail address that belongs to you, and keep your password and sign-in links to yourself. You are responsible for what is shared from your account.',
    ],
  },
  {
    heading: 'Your content',
    paragraphs: [
      'You keep all rights to your photos, captions and comments. You allow us to store, resize and deliver them only to run Dapple: to show them to the audience you choose, and to send them to the networks and addresses you choose.',
      'That permission ends when you delete the content or your account. We can’t take back copies that were e-mailed, posted to another network or saved by someone who could see them.',
    ],
  },
  {
    heading: 'What isn’t allowed',
    bullets: [
      'Sexual content, and anything that exploits or endangers a child',
      'Bullying, threats or hate toward a person or group',
      'Graphic violence, or encouraging self-harm',
      'Someone’s private details, or private pictures of them, without their consent',
      'Pretending to be someone else, or posting work you have no right to use',
      'Spam, scams, anything illegal, or attempts to disrupt Dapple',
    ],
  },
  {
    heading: 'Reports and enforcement',
    paragraphs: [
      'You can report a person, photo or comment from its menu, and block anyone. We review reports, and may remove content or disable an account that breaks these terms. If you think we made a mistake, or your work was posted without permission, contact support.',
    ],
  },
  {
    heading: 'Other networks',
    paragraphs: [
      'When you share to another network, its own terms apply to that copy. Dapple posts there only when you ask it to.',
    ],
  },
  {
    heading: 'Our responsibility',
    paragraphs: [
      'Dapple is provided as it is. We work to keep it running, but it can be interrupted or changed, and it isn’t a backup service, so keep your own copies. As far as the law allows, we aren’t liable for indirect losses. Nothing here limits the rights that consumer law gives you.',
    ],
  },
  {
    heading: 'Ending and changes',
    paragraphs: [
      'You can delete your account in Settings at any time. If these terms change in a way that matters, we’ll tell you before the change applies.',
    ],
  },
];

export const TERMS_OF_USE = { title: 'Terms of use', sections: SECTIONS };
