import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE } from '../../rules/time.js';
import { createFiles } from '../../src/api/services/phone/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'creekword-backup.json', mimeType: 'application/json', text: '{"note":"🎣 “big”"}' };

const copiesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof Directory ? copiesIn(item) : item));
const textsOnDisk = () => copiesIn(Paths.cache).map((file) => file.textSync());

let files;
beforeEach(() => {
  jest.useFakeTimers();
  files = createFiles();
});

test('a shared file stays while the other app reads it, and then goes', async () => {
  await files.share(BACKUP);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/creekword-backup\.json$/), {
    mimeType: 'application/json',
  });
  jest.advanceTimersByTime(5 * MINUTE);
  expect(textsOnDisk()).toEqual([BACKUP.text]);
  jest.advanceTimersByTime(5 * MINUTE);
  expect(textsOnDisk()).toEqual([]);
});

test('a copy goes after a failed share too, at the next launch if the app was closed', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No app can take it'));
  await expect(files.share(BACKUP)).rejects.toThrow('No app can take it');
  createFiles();
  expect(textsOnDisk()).toEqual([]);
});

test('a picked file is read from the app’s own copy, which then goes', async () => {
  const copy = new File(Paths.cache, 'from-the-picker');
  copy.write(BACKUP.text);
  // Some of Android's sources give no size.
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: BACKUP.name, uri: copy.uri }] });

  const picked = await files.pick();
  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: Platform.OS === 'android' }]);
  expect(picked).toMatchObject({ name: BACKUP.name, sizeBytes: Buffer.byteLength(BACKUP.text) });
  expect(await picked.text()).toBe(BACKUP.text);
  jest.advanceTimersByTime(10 * MINUTE);
  expect(textsOnDisk()).toEqual([]);
});

test('a canceled pick gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
