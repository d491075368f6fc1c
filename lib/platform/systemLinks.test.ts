import {Linking} from 'react-native';
import {systemLinks} from './systemLinks';

test('opens the system settings of the app', async () => {
  await systemLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens a URL', async () => {
  await systemLinks.openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(systemLinks.openUrl('https://example.com')).rejects.toThrow(
    'No handler',
  );
});
