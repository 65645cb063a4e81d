import { bearer, client } from './http';
import { withStallLimit } from './stallLimit';

const objectUrls = [];

export async function shareReportFile({ fileUrl, fileName }, { origin, token }) {
  const { data } = await withStallLimit(({ signal, onProgress }) =>
    client(origin + fileUrl, {
      headers: bearer(token),
      responseType: 'blob',
      timeout: 0,
      signal,
      onDownloadProgress: onProgress,
    }),
  );
  removeReportFiles();
  objectUrls.push(URL.createObjectURL(data));
  Object.assign(document.createElement('a'), { href: objectUrls[0], download: fileName }).click();
}

export function removeReportFiles() {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
