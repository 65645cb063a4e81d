import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { callsTo, server, signIn, tap, wait } from '../support/phone';
import { list, report } from '../support/replies';

const ready = report();
const queued = report({ state: 'queued', fileUrl: null, summary: null });

beforeEach(async () => {
  server.replies['GET /reports'] = () => list([]);
  server.replies['POST /reports'] = () => queued;
  server.replies['GET /reports/r1'] = () => (callsTo('GET /reports/r1').length > 1 ? ready : queued);
  await signIn();
  await tap('Reports');
});

test("the platform's date picker sets the range", async () => {
  await tap('From: 10 Jun 2026');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.value.getDate()).toBe(10);
  act(() => picker.onValueChange({}, new Date(2026, 5, 1, 23, 59)));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Generate report');
  expect(callsTo('POST /reports')[0].body).toEqual({
    type: 'sales_summary',
    from: '2026-06-01',
    to: '2026-06-10',
  });
});

test('a report is polled until ready, then downloaded with the token and shared', async () => {
  await tap('Generate report');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  await wait(1.5);
  await tap('Download CSV');
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'http://dev-machine.test:3000/api/reports/r1/file',
    expect.any(File),
    expect.objectContaining({ headers: { Authorization: 'Bearer secret-token' }, idempotent: true }),
  );
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/reports/sales.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a failed download says so and shares nothing', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('UnableToDownload'));
  await tap('Generate report');
  await wait(1.5);
  await tap('Download CSV');
  expect(screen.getByText(/Couldn’t download the file/)).toBeOnTheScreen();
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test('a download that hangs is given up after 30 s', async () => {
  File.downloadFileAsync.mockImplementationOnce(
    (_url, _file, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await tap('Generate report');
  await wait(1.5);
  await tap('Download CSV');
  await wait(30);
  expect(screen.getByText(/Couldn’t download the file/)).toBeOnTheScreen();
});
