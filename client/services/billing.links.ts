import type { StoreLinks } from './billing.types';

export const APP_STORE: StoreLinks = {
  name: 'the App Store',
  manageUrl: 'https://apps.apple.com/account/subscriptions',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

export const GOOGLE_PLAY: StoreLinks = {
  name: 'Google Play',
  manageUrl: 'https://play.google.com/store/account/subscriptions',
  termsUrl: 'https://play.google.com/about/play-terms/',
};
