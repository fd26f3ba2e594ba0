import { Linking } from 'react-native';
import { showToast } from '../components/Toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(`Couldn't open ${url}`));
}
