import type {AiResult} from '../job';
import type {AiRequest} from '../request';
import type {Resources} from './adviser';
import {analyseDeck} from './analyseDeck';
import {buildDeck} from './buildDeck';
import {makePackage} from './makePackage';

function run(request: AiRequest, resources: Resources) {
  if (request.kind === 'build') return buildDeck(request, resources);
  if (request.kind === 'package') return makePackage(request, resources);
  return analyseDeck(request, resources);
}

/** Answers any request. Whatever a model suggests has passed the deck rules by the time it is here. */
export async function answer(request: AiRequest, resources: Resources): Promise<AiResult> {
  const {cards = [], swaps = [], notes = []} = await run(request, resources);
  return {engine: resources.adviser ? 'model' : 'builtIn', cards, swaps, notes};
}
