import { palette, type Appearance } from '@/lib/theme/appearances';

interface PrivacyTopic extends Appearance {
  title: string;
  text: string;
  listsAiData?: boolean;
}

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    icon: 'phone-portrait',
    color: palette.indigo,
    title: 'It stays on your phone',
    text: 'Your budget, tasks, meals and your children’s names are stored on this phone, never on our server. There’s no account, no advertising and no tracking.',
  },
  {
    icon: 'sparkles',
    color: palette.purple,
    title: 'What AI features send',
    text: 'Only when you ask, and only what’s listed here, along with a random install ID and your store’s proof of purchase. Our server passes the details to an AI provider and keeps none of them. Notes, names and dates are never sent.',
    listsAiData: true,
  },
  {
    icon: 'location',
    color: palette.green,
    title: 'Location is optional',
    text: 'If you turn it on, your phone works out the nearest city by itself. Only that name is sent, and only for grocery prices. Your coordinates never leave the phone.',
  },
  {
    icon: 'cloud',
    color: palette.cyan,
    title: 'Your phone’s own backup',
    text: 'If iCloud Backup or Android’s backup is on, it includes Nestkeep’s records and settings, under your Apple or Google account. Android skips an app with more than 25 MB of data, so make your own backup in Settings too.',
  },
  {
    icon: 'document-text',
    color: palette.amber,
    title: 'Files you share',
    text: 'Backups, exports and statements go only where you send them. They have no password, so keep them somewhere private.',
  },
  {
    icon: 'trash',
    color: palette.rose,
    title: 'Deleting',
    text: '“Delete all data” erases everything from this phone. It can’t reach files you’ve shared or your phone’s earlier backups.',
  },
];
