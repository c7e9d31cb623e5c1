import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { MEGABYTE } from '../../domain/media/attachments';
import { documents } from '../../src/device/phone/documents';
import { keptFiles } from '../../src/device/phone/kept-files';
import { pathOf } from '../../src/device/phone/paths';
import { pickers } from '../../src/device/phone/pickers';
import { files, fs } from './support/disk';
import { nativeError } from './support/native-error';

const contentAt = (uri: string) => files.get(pathOf(uri));

describe.each([
  ['camera', 'openCamera', 'E_NO_CAMERA_PERMISSION', 'cameraDenied'],
  ['library', 'openPicker', 'E_NO_LIBRARY_PERMISSION', 'photosDenied'],
])('a photo from the %s', (source, method, denial, reason) => {
  const open = ImagePicker[method];

  beforeEach(() => {
    if (Platform.OS === 'android') {
      for (const folder of [
        '/external/Pictures',
        '/external-cache/temp',
        '/app/Caches/react-native-image-crop-picker',
      ]) {
        files.set(`${folder}/original.jpg`, 'original');
      }
    }
  });

  test('is shrunk, and leaves no copy after signing out', async () => {
    files.set('/tmp/small.jpg', 'small');
    open.mockResolvedValueOnce({
      path: `${Platform.OS === 'android' ? 'file://' : ''}/tmp/small.jpg`,
    });
    const photo = await pickers.photo(source);
    expect(open.mock.calls[0][0]).toMatchObject({
      compressImageMaxWidth: 1600,
      compressImageMaxHeight: 1600,
    });
    expect(photo).toMatchObject({ name: 'photo.jpg', sizeBytes: 5 });
    expect(contentAt(photo.uri)).toBe('small');
    await documents.forget();
    expect(files.size).toBe(0);
  });

  test('is null when cancelled', async () => {
    open.mockRejectedValueOnce(nativeError('E_PICKER_CANCELLED'));
    expect(await pickers.photo(source)).toBeNull();
  });

  test('is refused without permission', async () => {
    open.mockRejectedValueOnce(nativeError(denial));
    await expect(pickers.photo(source)).rejects.toMatchObject({ reason });
  });

  test('fails with the picker, and leaves no original', async () => {
    open.mockRejectedValueOnce(nativeError('E_NO_IMAGE_DATA_FOUND'));
    await expect(pickers.photo(source)).rejects.toThrow('E_NO_IMAGE');
    expect(files.size).toBe(0);
  });
});

describe('a picked document', () => {
  const chosen = { uri: 'content://drive/7', name: '성적표.hwp', size: null };

  test('is measured from its copy, which signing out removes', async () => {
    files.set('/app/Caches/A 1/picked', 'marks');
    pick.mockResolvedValueOnce([chosen]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///app/Caches/A%201/picked' },
    ]);
    const file = await pickers.document(20);
    expect(file).toMatchObject({ name: chosen.name, sizeBytes: 5 });
    expect(await documents.readBase64(file.uri)).toBe('marks');
    await documents.forget();
    expect(files.size).toBe(0);
  });

  test('is null when cancelled', async () => {
    pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await pickers.document(20)).toBeNull();
  });

  test('is refused over the limit, before it is copied', async () => {
    pick.mockResolvedValueOnce([{ ...chosen, size: 20 * MEGABYTE + 1 }]);
    await expect(pickers.document(20)).rejects.toMatchObject({
      reason: 'fileTooLarge',
      facts: { limit: 20 },
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('fails when its provider denies the copy', async () => {
    pick.mockResolvedValueOnce([chosen]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'Permission denied' },
    ]);
    await expect(pickers.document(20)).rejects.toThrow('Permission denied');
  });
});

describe('a kept file', () => {
  test("outlasts the picker's copy, stays out of backups, and can be removed twice", async () => {
    files.set('/tmp/a b', 'queued');
    await keptFiles.keep('m1', 'file:///tmp/a%20b');
    files.delete('/tmp/a b');
    expect(contentAt(await keptFiles.locate('m1'))).toBe('queued');
    expect(await keptFiles.list()).toEqual(['m1']);
    expect(fs.mkdir).toHaveBeenCalledWith('/app/My Documents/outbox', {
      NSURLIsExcludedFromBackupKey: true,
    });
    await keptFiles.remove('m1');
    await keptFiles.remove('m1');
    expect(await keptFiles.list()).toEqual([]);
  });

  test('fails when its source is gone', async () => {
    await expect(keptFiles.keep('m1', 'file:///gone')).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

describe('a download', () => {
  const download = (name = '성적표 100%.pdf') =>
    documents.download('https://media.invalid/k1', { key: 'k1', name });
  const answer =
    (statusCode: number) =>
    ({ toFile }) => {
      files.set(toFile, `body of ${statusCode}`);
      return { promise: Promise.resolve({ statusCode }) };
    };
  const fail = () => ({ promise: Promise.reject(nativeError('EUNSPECIFIED')) });
  function stall({ resumable }) {
    resumable?.();
    return { promise: new Promise(() => {}) };
  }

  test.each([
    ['성적표 100%.pdf', '성적표 100_.pdf'],
    ['../../notes.pdf', '_._.._notes.pdf'],
  ])('of %s is fetched once, as %s', async (name, stored) => {
    fs.downloadFile.mockImplementationOnce(answer(200));
    const uri = await download(name);
    expect(pathOf(uri)).toBe(`/app/Caches/documents/k1/${stored}`);
    expect(await download(name)).toBe(uri);
    expect(fs.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('of a file on this phone is a copy under its own name', async () => {
    files.set('/outbox/m1', 'queued');
    const uri = await documents.download('file:///outbox/m1', {
      key: 'k2',
      name: 'a.pdf',
    });
    expect([pathOf(uri), contentAt(uri)]).toEqual([
      '/app/Caches/documents/k2/a.pdf',
      'queued',
    ]);
  });

  test.each([
    ['is not found', answer(404), 'notFound'],
    ['meets a server error', answer(503), 'offline'],
    ['has no network', fail, 'offline'],
    ['is cut off halfway', stall, 'offline'],
  ])(
    'that %s is refused, and can be tried again',
    async (_, attempt, reason) => {
      fs.downloadFile
        .mockImplementationOnce(attempt)
        .mockImplementationOnce(answer(200));
      await expect(download()).rejects.toMatchObject({ reason });
      expect(contentAt(await download())).toBe('body of 200');
    },
  );
});

describe("the system's viewer", () => {
  const file = {
    uri: 'file:///a.hwp',
    mime: 'application/x-hwp',
    name: 'a.hwp',
  };

  test('gets the file with its type and name', async () => {
    viewDocument.mockResolvedValueOnce(null);
    await documents.view(file);
    expect(viewDocument).toHaveBeenCalledWith({
      uri: file.uri,
      mimeType: file.mime,
      headerTitle: file.name,
    });
  });

  test.each([
    ['UNABLE_TO_OPEN_FILE_TYPE', { reason: 'noViewer' }],
    ['NULL_PRESENTER', { code: 'NULL_PRESENTER' }],
  ])('failing with %s gives %j', async (code, error) => {
    viewDocument.mockRejectedValueOnce(nativeError(code));
    await expect(documents.view(file)).rejects.toMatchObject(error);
  });
});

describe('saving a file leaves no copy', () => {
  const save = () =>
    documents.save({ name: '출결 3월.csv', mime: 'text/csv', base64: 'QQ==' });

  afterEach(() => expect(files.size).toBe(0));

  test('when it is saved', async () => {
    let handedOver;
    saveDocuments.mockImplementationOnce(async ({ sourceUris }) => {
      handedOver = sourceUris.map(contentAt);
      return [{ error: null }];
    });
    expect(await save()).toBe(true);
    expect(handedOver).toEqual(['QQ==']);
  });

  test('when it is cancelled', async () => {
    saveDocuments.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await save()).toBe(false);
  });

  test('when it fails', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'No space left' }]);
    await expect(save()).rejects.toThrow('No space left');
  });
});
