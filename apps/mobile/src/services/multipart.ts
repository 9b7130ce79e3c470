import type { AnyInput } from './route-types';

/**
 * A multipart body as bytes. React Native's FormData sends files only from a path, which would
 * put a photo on the disk unencrypted.
 */
export function multipartOf({ body = {}, files = {} }: AnyInput): {
  data: ArrayBuffer;
  type: string;
} {
  const boundary = `salon-${Math.random().toString(36).slice(2)}-${Date.now().toString(36)}`;
  const opening = (name: string): string =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const parts: (string | Uint8Array)[] = [];
  for (const [name, value] of Object.entries(body)) {
    if (value === undefined || value === null) continue;
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    parts.push(`${opening(name)}\r\n\r\n${text}\r\n`);
  }
  for (const [name, file] of Object.entries(files)) {
    if (!file) continue;
    const header = `${opening(name)}; filename="${name}"\r\nContent-Type: ${file.type}\r\n\r\n`;
    parts.push(header, file.bytes, '\r\n');
  }
  parts.push(`--${boundary}--\r\n`);
  return { data: joined(parts), type: `multipart/form-data; boundary=${boundary}` };
}

function joined(parts: (string | Uint8Array)[]): ArrayBuffer {
  const encoder = new TextEncoder();
  const chunks = parts.map((part) => (typeof part === 'string' ? encoder.encode(part) : part));
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole.buffer;
}
