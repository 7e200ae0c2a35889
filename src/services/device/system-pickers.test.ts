import { getDocumentAsync } from 'expo-document-picker';

import { systemDatePicker } from './system-date-picker';
import { systemFilePicker } from './system-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns no files when the document picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await systemFilePicker.pickFiles()).toEqual([]);
});

it('gives a file without a MIME type the type that Android’s upload requires', async () => {
  const asset = { uri: 'file:///cache/1', name: 'export' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await systemFilePicker.pickFiles()).toEqual([
    { name: 'export', sizeBytes: null, formValue: { ...asset, type: 'application/octet-stream' } },
  ]);
});

it('exchanges dates with the calendar in the device’s time zone', () => {
  const onChange = jest.fn();
  const { props } = systemDatePicker.DateInput({ value: '2026-07-01', onChange });

  props.onValueChange({}, new Date('2026-07-04T23:30:00Z'));

  expect(props.value).toEqual(new Date('2026-07-01T11:00:00Z'));
  expect(onChange).toHaveBeenCalledWith('2026-07-05');
});

it('ignores the initial date, which Android reports when the calendar mounts', () => {
  const onChange = jest.fn();
  const { props } = systemDatePicker.DateInput({ value: '2026-07-01', onChange });

  props.onValueChange({}, props.value);

  expect(onChange).not.toHaveBeenCalled();
});
