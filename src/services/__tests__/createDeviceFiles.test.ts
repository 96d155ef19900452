import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '../createDeviceFiles';

// jest-expo supplies an in-memory native module for expo-file-system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

function createCacheFile(fileName: string, contents: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(contents);
  return file;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('shares JSON as a named file', async () => {
  await files.shareJson('storey.json', '{"name":"Ökonomie"}');

  expect(getSharedFile().name).toBe('storey.json');
  expect(await getSharedFile().text()).toBe('{"name":"Ökonomie"}');
});

it('shares a named copy of a PNG', async () => {
  await files.sharePng('city.png', createCacheFile('capture.png', 'pixels').uri);

  expect(getSharedFile().name).toBe('city.png');
  expect(await getSharedFile().text()).toBe('pixels');
});

it('deletes the previous export at the next one', async () => {
  await files.shareJson('first.json', '{}');
  await files.shareJson('second.json', '{}');

  const exportedFiles = new Directory(Paths.cache, 'exports').list();
  expect(exportedFiles.map((file) => file.name)).toEqual(['second.json']);
});

it('deletes exported files on request', async () => {
  await files.shareJson('storey.json', '{}');

  await files.deleteExportedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('resolves deleteExportedFiles when there is no export', async () => {
  await files.deleteExportedFiles();

  await expect(files.deleteExportedFiles()).resolves.toBeUndefined();
});

describe('pickFile', () => {
  it('returns the size and the text of the file', async () => {
    const result = createCacheFile('picked.txt', '{"a":1}');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result } as never);

    const pickedFile = await files.pickFile();

    expect(pickedFile?.sizeBytes).toBe(7);
    expect(await pickedFile?.readText()).toBe('{"a":1}');
  });

  it('returns null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null } as never);

    expect(await files.pickFile()).toBeNull();
  });
});
