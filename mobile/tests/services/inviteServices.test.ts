import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceInviteServices } from '@/services/invite/deviceInviteServices';

const PDF_URI = 'file:///cache/Print/1.pdf';
const mockMove = jest.fn();

jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => ({ uri: segments.join('/'), move: mockMove })),
}));

const { printDocument, sharePdf } = deviceInviteServices.printing;

function rejectPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('printDocument prints an A4 PDF of the document', async () => {
  await printDocument('<p>Go Club</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Go Club</p>', width: 595, height: 842 }),
  );
  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

test('printDocument resolves when the print dialog is dismissed', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(printDocument('<p></p>')).resolves.toBeUndefined();
});

test('printDocument rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(printDocument('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('sharePdf shares the PDF under fileName, replacing an earlier one', async () => {
  const uri = 'file:///cache/poster.pdf';

  await sharePdf('<p></p>', 'poster.pdf');

  expect(mockMove).toHaveBeenCalledWith(expect.objectContaining({ uri }), { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
});
