import { downloadFile, stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { createFileTransfers } from './file-transfers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
}));

const transfers = createFileTransfers();
const pendingJob = { jobId: 7, promise: new Promise(() => {}) };

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://api.test/blobs/1',
    headers: {},
    path: '/blob',
    signal,
    onProgress: jest.fn(),
  };
}

describe('an upload', () => {
  it('sends the file as the raw body of a PUT', async () => {
    uploadFiles.mockReturnValue({ promise: Promise.resolve({ statusCode: 204, body: '' }) });

    await expect(transfers.uploadFile(createRequest())).resolves.toEqual({ status: 204, body: '' });
    expect(uploadFiles.mock.calls[0][0]).toMatchObject({
      method: 'PUT',
      binaryStreamOnly: true,
      files: [{ filepath: '/blob' }],
    });
  });

  it('resolves to a refusal, which the library reports as an error', async () => {
    const error = Object.assign(new Error('Conflict'), { result: { statusCode: 409, body: '{}' } });
    uploadFiles.mockReturnValue({ promise: Promise.reject(error) });

    await expect(transfers.uploadFile(createRequest())).resolves.toEqual({
      status: 409,
      body: '{}',
    });
  });

  it('rejects when iOS resolves without a response', async () => {
    uploadFiles.mockReturnValue({ promise: Promise.resolve({ body: '' }) });

    await expect(transfers.uploadFile(createRequest())).rejects.toThrow('statusCode');
  });

  it('ignores the progress of other uploads', () => {
    uploadFiles.mockReturnValue(pendingJob);
    const request = createRequest();
    transfers.uploadFile(request);

    const { progress } = uploadFiles.mock.calls[0][0];
    progress({ jobId: 8, totalBytesSent: 900 });
    progress({ jobId: 7, totalBytesSent: 100 });
    expect(request.onProgress.mock.calls).toEqual([[100]]);
  });

  it('rejects on an abort although Android does not stop', async () => {
    uploadFiles.mockReturnValue(pendingJob);
    const controller = new AbortController();
    const upload = transfers.uploadFile(createRequest(controller.signal));
    controller.abort();

    await expect(upload).rejects.toThrow('aborted');
    expect(stopUpload).toHaveBeenCalledWith(7);
  });
});

describe('a download', () => {
  it('resolves without a body', async () => {
    downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200, body: null }) });

    await expect(transfers.downloadFile(createRequest())).resolves.toEqual({
      status: 200,
      body: '',
    });
  });

  it('rejects when iOS only offers to resume it', async () => {
    downloadFile.mockReturnValue(pendingJob);
    const download = transfers.downloadFile(createRequest());
    downloadFile.mock.calls[0][0].resumable({ jobId: 7 });

    await expect(download).rejects.toThrow('interrupted');
  });
});
