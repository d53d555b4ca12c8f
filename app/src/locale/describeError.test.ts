import './setUp';
import {AxiosError} from 'axios';
import {z} from 'zod';
import {describeError} from './describeError';

const answered = (status, data) =>
  new AxiosError(`Request failed with status code ${status}`, '', undefined, {}, {status, data});

test.each([
  [answered(502, '<html>Bad gateway</html>'), /^The server had a problem/],
  [
    answered(500, {code: 'internal', message: 'The server could not.'}),
    /^The server had a problem/,
  ],
  [answered(409, {code: 'newCode', message: 'A sentence from the server.'}), /^A sentence/],
  [new AxiosError('Network Error'), /^There is no connection/],
  [z.string().safeParse(1).error, /cannot read/],
  [new TypeError('undefined is not a function'), /^Something went wrong/],
])('no raw error reaches the screen: %s', (error, sentence) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(describeError(error)).toMatch(sentence);
});
