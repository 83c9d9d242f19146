import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceInviteServices } from '@/services/invite/deviceInviteServices';

const PDF_URI = `${Paths.cache.uri}exports/poster.pdf`;

jest.mock('expo-print');
jest.mock('expo-sharing');

const { printDocument, sharePdf } = deviceInviteServices.printing;

function rejectPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create();
    return { uri: file.uri, numberOfPages: 1 };
  });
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
  await sharePdf('<p></p>', 'go-club.pdf');

  await sharePdf('<p></p>', 'go-club.pdf');

  expect(shareAsync).toHaveBeenNthCalledWith(2, `${Paths.cache.uri}exports/go-club.pdf`, {
    mimeType: 'application/pdf',
  });
});
