const { createCipheriv, createDecipheriv, randomBytes, randomUUID } = require('node:crypto');

// expo-crypto's interface over Node's AES-GCM, in its layout: IV, ciphertext, tag.

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

module.exports = {
  randomUUID,
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined(combined) {
      if (typeof combined === 'string') throw new TypeError('Android takes bytes only');
      return combined;
    },
  },
  async aesEncryptAsync(plain, key) {
    const iv = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const sealed = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    return { combined: async () => new Uint8Array(sealed) };
  },
  async aesDecryptAsync(sealed, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.slice(0, 12));
    decipher.setAuthTag(sealed.slice(-16));
    return new Uint8Array(
      Buffer.concat([decipher.update(sealed.slice(12, -16)), decipher.final()]),
    );
  },
};
