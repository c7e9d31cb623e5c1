import type { Upload } from '../stand-ins/local-media';

export const uploadWithProgress: Upload = async ({
  url,
  headers,
  file,
  onProgress,
}) => {
  const bytes = await (await fetch(file.uri)).blob();
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onloadend = () =>
      resolve({ status: request.status, body: request.responseText });
    request.send(bytes);
  });
};
