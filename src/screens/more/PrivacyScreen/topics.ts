import { palette, type Appearance } from '@/lib/theme/appearances';

interface PrivacyTopic extends Appearance {
  title: string;
  text: string;
}

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    icon: 'phone-portrait',
    color: palette.indigo,
    title: 'It stays on your phone',
    text: 'Your budget, tasks, meals and your children’s names are stored here and nowhere else. There’s no account, no advertising and no tracking.',
  },
  {
    icon: 'sparkles',
    color: palette.purple,
    title: 'What AI features send',
    text: 'Recipes send your diet, allergies, prep time, household size and meal type. Insights send your budget and category totals for two months. Prices send your grocery items, currency and region. Each request also carries a random install ID and your store’s proof of purchase. Notes, names and dates are never sent, and our server keeps none of what you ask.',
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
