import type {AiResult} from '../job';
import type {PostedRequest} from '../request';
import type {Resources} from './languageModel';
import {analyseDeck} from './analyseDeck';
import {buildDeck} from './buildDeck';
import {makePackage} from './makePackage';

function run(request: PostedRequest, resources: Resources) {
  if (request.kind === 'build') return buildDeck(request, resources);
  if (request.kind === 'package') return makePackage(request, resources);
  return analyseDeck(request, resources);
}

/** Answers any request. Whatever a model suggests has passed the deck rules by the time it is here. */
export async function answer(request: PostedRequest, resources: Resources): Promise<AiResult> {
  const {cards = [], swaps = [], notes = []} = await run(request, resources);
  return {engine: resources.model ? 'model' : 'builtIn', cards, swaps, notes};
}
