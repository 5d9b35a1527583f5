import { getDocumentAsync } from 'expo-document-picker';
import { Directory, entriesByUri, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '../../src/adapters/files';
import { printing } from '../../src/adapters/printing';

jest.mock('expo-file-system', () => require('../fakes/fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeBackup() {
  return files.writeCachedFile('backup.json', 'application/json', '{"name":"Zoë"}');
}

beforeEach(() => entriesByUri.clear());

describe('openShareSheet', () => {
  test('passes the file’s URI and both type identifiers', async () => {
    await files.openShareSheet(writeBackup());

    expect(shareAsync).toHaveBeenCalledWith('cache/exports/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('passes a rejection on', async () => {
    shareAsync.mockRejectedValueOnce(new Error('busy'));

    await expect(files.openShareSheet(writeBackup())).rejects.toThrow('busy');
  });
});

describe('saveFile', () => {
  test('copies the file to the picked directory', async () => {
    expect(await files.saveFile(writeBackup())).toBe('saved');

    expect(entriesByUri.get('picked/backup.json').bytes.toString()).toBe('{"name":"Zoë"}');
  });

  test('rejects when the copy reads back differently', async () => {
    const copy = { write() {}, bytes: async () => Buffer.from('{"name":"Zoe "}') };
    Directory.pickDirectoryAsync.mockResolvedValueOnce({ createFile: () => copy });

    await expect(files.saveFile(writeBackup())).rejects.toThrow('differs from its source');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as a cancellation',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValueOnce({ code });

      expect(await files.saveFile(writeBackup())).toBe('canceled');
    },
  );

  test('passes any other rejection on', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('no activity'));

    await expect(files.saveFile(writeBackup())).rejects.toThrow('no activity');
  });
});

describe('pickFile', () => {
  function pickCopy() {
    new File('cache/DocumentPicker/copy').write('abc');
    getDocumentAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: 'cache/DocumentPicker/copy' }],
    });
    return files.pickFile();
  }

  test('allows every type', async () => {
    await pickCopy();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('gives the size and bytes of the picker’s copy', async () => {
    const pickedFile = await pickCopy();

    expect([pickedFile.size, await pickedFile.readBytes()]).toEqual([3, Buffer.from('abc')]);
  });

  test('can remove the picker’s copy', async () => {
    (await pickCopy()).removeCopy();

    expect(entriesByUri.size).toBe(0);
  });

  test('resolves null on cancellation', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('passes a rejection on', async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error('busy'));

    await expect(files.pickFile()).rejects.toThrow('busy');
  });
});

describe('removeCachedFiles', () => {
  test('keeps files newer than the cutoff', () => {
    entriesByUri
      .set('cache/exports/old', { lastModified: 1 })
      .set('cache/exports/new', { lastModified: 3 });

    files.removeCachedFiles(2);

    expect([...entriesByUri.keys()]).toEqual(['cache/exports/new']);
  });

  test('without a cutoff also removes what the print and picker libraries left', () => {
    for (const name of ['exports', 'Print', 'DocumentPicker'])
      new File(`cache/${name}/file`).write('text');

    files.removeCachedFiles();

    expect(entriesByUri.size).toBe(0);
  });
});

describe('createPdf', () => {
  function createPdf() {
    new File('cache/Print/uuid.pdf').write('%PDF');
    printToFileAsync.mockResolvedValueOnce({ uri: 'cache/Print/uuid.pdf' });
    return printing.createPdf('<p>Text</p>', 'summary.pdf');
  }

  test('asks for US Letter with the platform’s margin or text options', async () => {
    const expectedOptions = {
      ios: { margins: { top: 43, right: 43, bottom: 43, left: 43 } },
      android: { textZoom: 100 },
    };

    await createPdf();

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Text</p>',
      width: 612,
      height: 792,
      ...expectedOptions[Platform.OS],
    });
  });

  test('moves the output to the given name', async () => {
    const file = await createPdf();

    expect(file).toEqual({
      uri: 'cache/exports/summary.pdf',
      name: 'summary.pdf',
      mimeType: 'application/pdf',
    });
    expect([...entriesByUri.keys()]).toEqual([file.uri]);
  });

  test('passes a rejection on', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('failed'));

    await expect(printing.createPdf('', 'summary.pdf')).rejects.toThrow('failed');
  });
});
