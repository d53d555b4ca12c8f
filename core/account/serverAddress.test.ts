import {parseServerAddress} from './serverAddress';

test.each([
  [' Cards.Example.com/ ', 'https://cards.example.com'],
  ['HTTPS://example.com:8443/api/', 'https://example.com:8443/api'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://example.com', undefined],
  ['http://localhost.example.com', undefined],
  ['http://localhost@example.com', undefined],
  ['ftp://example.com', undefined],
  ['', undefined],
])('%j is read as %j', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});
