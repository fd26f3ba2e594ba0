import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

test('Expo links the billing module into the native project', () => {
  const platform = Platform.OS === 'ios' ? 'apple' : 'android';
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
  });
  const billing = JSON.parse(output).modules.find(({ packageName }) => packageName === 'billing');
  expect(JSON.stringify(billing)).toContain('BillingModule');
});
