import assert from 'node:assert/strict';
import {test} from 'node:test';
import {AppleIdStandIn} from '../testing/vendors/appleIdStandIn';
import {readSettings} from './settings';

const {env: apple} = new AppleIdStandIn();

test('local mode is refused in production, off loopback and behind a proxy', () => {
  for (const env of [{NODE_ENV: 'production'}, {HOST: '0.0.0.0'}, {TRUSTED_PROXIES: 'loopback'}]) {
    assert.throws(() => readSettings(env), /local mode serves only this machine/);
    assert.ok(readSettings({...env, ...apple}).apple);
  }
});

test("some of Apple's settings without the rest is an error, never local mode", () => {
  assert.throws(() => readSettings({...apple, APPLE_KEY_ID: ''}), /APPLE_KEY_ID: is not set/);
});

test('every bad setting is named, and its value is not shown', () => {
  assert.throws(
    () => readSettings({PORT: '99999', DATABASE_URL: 'mysql://u:secret@db'}),
    ({message}) => {
      assert.match(message, /PORT[^]*DATABASE_URL/);
      return !message.includes('secret');
    },
  );
  assert.throws(
    () => readSettings({...apple, APPLE_PRIVATE_KEY: 'secret'}),
    /APPLE_PRIVATE_KEY: is not a private key/,
  );
});

test('a key may be written on one line', () => {
  const APPLE_PRIVATE_KEY = apple.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
  assert.equal(readSettings({...apple, APPLE_PRIVATE_KEY}).apple.APPLE_PRIVATE_KEY.type, 'private');
});
