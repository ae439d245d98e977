/** What deleting an account does, as the app and the account deletion page describe it. */
export const DELETION_EFFECTS = [
  {
    heading: 'What’s deleted for good',
    items: [
      {
        id: 'profile',
        label: 'Your profile and friendships',
        detail: 'With your login and linked networks',
      },
      { id: 'photos', label: 'Your photos and albums', detail: 'Save any you want to keep first' },
      { id: 'comments', label: 'Your comments and likes', detail: 'On everyone’s photos' },
    ],
  },
  {
    heading: 'What stays',
    items: [
      {
        id: 'contributions',
        label: 'Other people’s photos',
        detail: 'What they added to your albums stays theirs',
      },
      {
        id: 'sentCopies',
        label: 'Anything sent outside Dapple',
        detail: 'E-mails, and posts on other networks',
      },
      { id: 'reports', label: 'Reports to our moderators', detail: 'Without your identity' },
      { id: 'deviceFiles', label: 'What’s on your phone', detail: 'Your drafts and saved photos' },
    ],
  },
];
