import {join} from 'node:path';
import {require as requireTypeScript} from 'tsx/cjs/api';
import type {ScryfallStandIn} from '../../scryfall/standIn';

/** The whole product on a free port, with an empty database. `CARDS_FILE` replaces the sample. */
export async function startProduct(env: Record<string, string> = {}) {
  // Playwright's own loader cannot run the server's `import.meta`.
  const {assembleProduct}: typeof import('../../../tools/launch/product') = requireTypeScript(
    '../../../tools/launch/product.ts',
    __filename,
  );
  const standIn: typeof import('../../scryfall/standIn') = requireTypeScript(
    '../../scryfall/standIn.ts',
    __filename,
  );
  const {app, cardService, cardsPath} = await assembleProduct(
    {demo: true, cards: process.env.CARDS_FILE},
    {
      DATA_DIR: ':memory:',
      LOG_LEVEL: 'error',
      REQUESTS_PER_MINUTE: '100000',
      TERMS_URL: 'https://127.0.0.1/terms',
      PRIVACY_URL: 'https://127.0.0.1/privacy',
      ...env,
    },
    {webRoot: join(__dirname, '../../../app/dist')},
    standIn.ScryfallStandIn,
  );
  const url = await app.listen({host: '127.0.0.1', port: Number(env.PORT ?? 0)});
  await app.catalogue.renew();
  return {app, url, cardsUrl: url + cardsPath, scryfall: cardService as ScryfallStandIn};
}
export type Product = Awaited<ReturnType<typeof startProduct>>;
