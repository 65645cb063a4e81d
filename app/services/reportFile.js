import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { bearer } from './http';
import { withStallLimit } from './stallLimit';

const reportsFolder = () => new Directory(Paths.cache, 'reports');

/** Downloads a report's CSV and opens the share sheet, which can also save it. */
export async function shareReportFile({ fileUrl, fileName }, { origin, token }) {
  const folder = reportsFolder();
  folder.create({ idempotent: true });
  const file = await withStallLimit((limit) =>
    File.downloadFileAsync(origin + fileUrl, new File(folder, fileName), {
      headers: bearer(token),
      idempotent: true,
      ...limit,
    }),
  );
  await Sharing.shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function removeReportFiles() {
  const folder = reportsFolder();
  if (folder.exists) folder.delete();
}
