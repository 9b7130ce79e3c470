// In a browser expo-print prints the app's own page and makes no file.

/** US Letter, as on the phones, in points. */
const PAGE = { width: 612, height: 792, margin: 36 };
const PRINTED = { width: PAGE.width - 2 * PAGE.margin, height: PAGE.height - 2 * PAGE.margin };
const CSS_PIXELS_PER_POINT = 96 / 72;
const SHARPNESS = 2;
const JPEG_QUALITY = 0.9;

export function preparePdf(): Promise<[typeof import('html2canvas'), typeof import('jspdf')]> {
  return Promise.all([import('html2canvas'), import('jspdf')]);
}

let lastPrinted: HTMLIFrameElement | undefined;

/** Lays out a document off screen, where its styles cannot reach the app and no script runs. */
function frameOf(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = `position:fixed;left:-200vw;top:0;border:0;height:1px;width:${PRINTED.width * CSS_PIXELS_PER_POINT}px;visibility:hidden`;
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export async function printHtml(html: string): Promise<void> {
  // Some browsers return from `print` while the dialog is open, so a frame stays until the next.
  lastPrinted?.remove();
  lastPrinted = await frameOf(html);
  lastPrinted.contentWindow?.print();
}

/** Shows a PDF, given as a `data:` URI, in a tab of its own. */
export async function showPdf(uri: string): Promise<void> {
  const url = URL.createObjectURL(await (await fetch(uri)).blob());
  if (!window.open(url)) throw new Error('Allow pop-ups for this address to see the PDF');
}

/** Where a page that starts at `top` ends: at the last even row of pixels, so no line is cut. */
function pageEnd(picture: HTMLCanvasElement, top: number, height: number): number {
  if (top + height >= picture.height) return picture.height;
  const { data } = picture.getContext('2d')!.getImageData(0, top, picture.width, height);
  const pixels = new Uint32Array(data.buffer);
  for (let y = height - 1; y > height / 2; y--) {
    const row = pixels.subarray(y * picture.width, (y + 1) * picture.width);
    if (row.every((pixel) => pixel === row[0])) return top + y;
  }
  return top + height;
}

function pagesOf(picture: HTMLCanvasElement): HTMLCanvasElement[] {
  const pageHeight = Math.floor((picture.width * PRINTED.height) / PRINTED.width);
  const pages = [];
  for (let top = 0; top < picture.height;) {
    const end = pageEnd(picture, top, pageHeight);
    const page = Object.assign(document.createElement('canvas'), {
      width: picture.width,
      height: end - top,
    });
    page.getContext('2d')!.drawImage(picture, 0, -top);
    pages.push(page);
    top = end;
  }
  return pages;
}

export async function pdfOf(html: string): Promise<Uint8Array> {
  const [{ default: html2canvas }, { jsPDF }] = await preparePdf();
  const frame = await frameOf(html);
  const root = frame.contentDocument!.documentElement;
  frame.style.height = `${root.scrollHeight}px`;
  const picture = await html2canvas(root, { scale: SHARPNESS, logging: false }).finally(() =>
    frame.remove(),
  );

  const pdf = new jsPDF({ unit: 'pt', format: [PAGE.width, PAGE.height] });
  pagesOf(picture).forEach((page, index) => {
    if (index > 0) pdf.addPage();
    const height = (page.height * PRINTED.width) / page.width;
    const jpeg = page.toDataURL('image/jpeg', JPEG_QUALITY);
    pdf.addImage(jpeg, 'JPEG', PAGE.margin, PAGE.margin, PRINTED.width, height);
  });
  return new Uint8Array(pdf.output('arraybuffer'));
}
