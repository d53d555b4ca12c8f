import {buildApp, LIVE_CARDS} from './app';
import {listenUntilStopped} from './listen';
import {readSettings} from './settings';

async function main() {
  const address = await listenUntilStopped(
    await buildApp(readSettings(process.env), {cards: LIVE_CARDS}),
  );
  console.log(`Listening at ${address}`);
}

main().catch(error => {
  console.error(`The server could not start. ${error.message || error.code}`);
  process.exit(1);
});
