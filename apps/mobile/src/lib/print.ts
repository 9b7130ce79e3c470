import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';
import { takeTemporary } from './temporary-files';

/** Points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function openPrintDialog(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    // iOS reports closing the dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Opens the system's print dialog for a whole HTML document. */
export function printHtml(html: string): Promise<void> {
  return openPrintDialog({ html, margins: MARGINS });
}

/** Shows a PDF, given as a `data:` URI, in the system's print preview. */
export function showPdf(uri: string): Promise<void> {
  return openPrintDialog({ uri });
}

/** A browser downloads what makes PDFs. A phone has it built in. */
export function preparePdf(): Promise<unknown> {
  return Promise.resolve();
}

/** A whole HTML document as the bytes of a PDF. No file stays on the device. */
export async function pdfOf(html: string): Promise<Uint8Array> {
  return takeTemporary((await printToFileAsync({ html, margins: MARGINS })).uri);
}
