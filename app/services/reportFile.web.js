import { bearer, client, ORIGIN } from './http';

const objectUrls = [];

export async function shareReportFile({ fileUrl, fileName }, token) {
  const { data } = await client(ORIGIN + fileUrl, { headers: bearer(token), responseType: 'blob', timeout: 0 });
  removeReportFiles();
  objectUrls.push(URL.createObjectURL(data));
  Object.assign(document.createElement('a'), { href: objectUrls[0], download: fileName }).click();
}

export function removeReportFiles() {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
