import { parseServerAddress } from './server-address';

test.each([
  [' salon.example.com ', 'https://salon.example.com'],
  ['HTTPS://Salon.Example.com/', 'https://salon.example.com'],
  ['https://salon.example.com:8443/app/schedule?date=1', 'https://salon.example.com:8443'],
  ['example.com/pos/app/', 'https://example.com/pos'],
])('%s is %s', (typed, address) => {
  expect(parseServerAddress(typed, false)).toBe(address);
});

test('only a development build accepts http', () => {
  expect(parseServerAddress('http://salon.test:3000', true)).toBe('http://salon.test:3000');
  expect(() => parseServerAddress('http://salon.test:3000', false)).toThrow('https://');
});

test.each(['', 'my salon', 'ftp://salon.test', 'https://me@salon.test'])(
  '"%s" is refused',
  (typed) => {
    expect(() => parseServerAddress(typed, true)).toThrow('Enter the server address');
  },
);
