import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {CatalogueFirst} from '@deckbuilder/core/catalogue/catalogueFirst';
import {catalogueGateway} from '@deckbuilder/core/catalogue/catalogueGateway';
import {DeviceCatalogue} from '@deckbuilder/core/catalogue/deviceCatalogue';
import {createBackend} from '@deckbuilder/core/api/backend';
import type {CardsConfig} from '@deckbuilder/core/api/config';
import {ensure} from '@deckbuilder/core/shared/collections';
import {catalogueDatabase} from '@/database/catalogueDatabase';
import {scryfallListsDatabase} from '@/database/openDatabase';
import {CLIENT_NAME} from '@/services/clientName';
import type {SignedIn} from './services';

const databases = new Map<CardsConfig['kind'], ReturnType<typeof catalogueDatabase>>();
const services = new Map<string, {catalogue: DeviceCatalogue; cards: CatalogueFirst}>();

/** Card data is the device's and not an account's, so these outlive a sign-out. */
export function cardServicesFor({config, backend}: SignedIn) {
  const {kind, apiUrl} = config.cards;
  const serverUrl = backend.defaults.baseURL ?? '';
  const baseUrl = backend.getUri({url: apiUrl});
  return ensure(services, `${serverUrl} ${baseUrl}`, () => {
    const catalogue = new DeviceCatalogue(
      ensure(databases, kind, () => catalogueDatabase(`catalogue-${kind}.sqlite`)),
      // Without the session's token, which would keep shared caches from answering.
      catalogueGateway(createBackend(serverUrl)),
      kind === 'live' ? undefined : `${baseUrl}/pictures`,
    );
    const scryfall = new ScryfallGateway({
      baseUrl,
      userAgent: CLIENT_NAME,
      cache: scryfallListsDatabase(kind),
    });
    return {catalogue, cards: new CatalogueFirst(catalogue, scryfall)};
  });
}
