import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { pdfOf, printHtml, showPdf } from './print';
import { signaturePng } from './signature-png';
import { composeText } from './text-composer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const BYTES = Uint8Array.of(37, 80, 68, 70);

function leftInCache(name) {
  const file = new File(Paths.cache, name);
  file.write(BYTES);
  return file;
}

test('a PDF comes as bytes, and its file is deleted', async () => {
  const file = leftInCache('form.pdf');
  printToFileAsync.mockResolvedValue({ uri: file.uri });
  expect([...(await pdfOf('<p>Consent</p>'))]).toEqual([...BYTES]);
  expect(printToFileAsync.mock.lastCall[0].html).toBe('<p>Consent</p>');
  expect(file.exists).toBe(false);
});

test('closing the print dialog is no failure, and a failed job is one', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p>Receipt</p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('Out of paper'));
  await expect(printHtml('<p>Receipt</p>')).rejects.toThrow('Out of paper');
});

test('a stored PDF goes to the print preview from memory, and may be closed unprinted', async () => {
  const uri = 'data:application/pdf;base64,JVBERg==';
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(showPdf(uri)).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenLastCalledWith({ uri });
  printAsync.mockRejectedValueOnce(new Error('Not a PDF'));
  await expect(showPdf(uri)).rejects.toThrow('Not a PDF');
});

test('the composer passes on what the system knows, and a device without one says so', async () => {
  isAvailableAsync.mockResolvedValueOnce(true);
  sendSMSAsync.mockResolvedValueOnce({ result: 'cancelled' });
  expect(await composeText('+14155550142', 'Total $60.00')).toBe('cancelled');

  isAvailableAsync.mockResolvedValueOnce(false);
  await expect(composeText('+14155550142', 'Total $60.00')).rejects.toThrow('cannot send texts');
  expect(sendSMSAsync).toHaveBeenCalledTimes(1);
});

test('a signature is encoded from unbroken base64, and no file of it stays', async () => {
  const file = leftInCache('signature.png');
  const image = { saveAsync: async () => ({ uri: file.uri, base64: 'c21hbGw=' }) };
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: async () => image }),
  });

  expect(await signaturePng({ toDataURL: (done) => done('bGFy\r\nZ2U=') })).toBe('c21hbGw=');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('data:image/png;base64,bGFyZ2U=');
  expect(file.exists).toBe(false);
});
