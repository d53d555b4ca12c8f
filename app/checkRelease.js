// Gradle and Xcode run this before a release build. Usage: node checkRelease.js [APP_JSON]
const {resolve} = require('node:path');

const THE_PHONE_ITSELF = /^((.+\.)?localhost\.?|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/;

function faultOf(serverUrl) {
  if (!URL.canParse(serverUrl)) return 'is not an address';
  const {hostname, protocol} = new URL(serverUrl);
  if (THE_PHONE_ITSELF.test(hostname)) return 'names the phone itself, where no server runs';
  return protocol === 'https:' ? undefined : 'is not https, which a release build requires';
}

const {serverUrl} = require(resolve(__dirname, process.argv[2] ?? 'app.json'));
const fault = faultOf(serverUrl);
if (fault) {
  // Xcode lists a line that starts with "error:" among the build's errors.
  console.error(
    `error: serverUrl in app/app.json (${serverUrl}) ${fault}. Set it to your server's https address.`,
  );
  process.exit(1);
}
