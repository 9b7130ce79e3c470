// A file's format is told by its first bytes, never by the name or type that its sender gave.

const beginsWith = (bytes: Buffer, mark: string, at = 0): boolean =>
  bytes.toString('latin1', at, at + mark.length) === mark;

export const isPng = (bytes: Buffer): boolean => beginsWith(bytes, '\x89PNG');

export const isPdf = (bytes: Buffer): boolean => beginsWith(bytes, '%PDF-');

/** JPEG, PNG or WebP. sharp would also take SVG and other formats that no camera makes. */
export function isPicture(bytes: Buffer): boolean {
  const isWebp = beginsWith(bytes, 'RIFF') && beginsWith(bytes, 'WEBP', 8);
  return beginsWith(bytes, '\xff\xd8\xff') || isPng(bytes) || isWebp;
}
