// The native image picker adapter, against a mock of its library.
import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from '../../src/adapters/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('a picked image becomes a form data part', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {
        uri: 'file:///a.png',
        fileName: 'a.png',
        type: 'image/png',
        fileSize: 5,
      },
    ],
  });

  expect(await imagePicker.pickImage()).toMatchObject({
    sizeBytes: 5,
    formDataPart: { uri: 'file:///a.png', name: 'a.png', type: 'image/png' },
  });
});

test('cancelling yields null', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('an error code rejects', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('permission');
});
