import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('returns the clipboard text unchanged', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue(' pasted key\n');

  await expect(clipboard.getText()).resolves.toBe(' pasted key\n');
});

test('writes text to the clipboard', () => {
  clipboard.setText('418 Alder Street');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('418 Alder Street');
});
