import {currencySlot} from '@deckbuilder/core/cards/money';
import type {TextFile} from '@deckbuilder/core/formats/exportCards';
import {type ImportPlan, planImport} from '@deckbuilder/core/formats/importPlan';
import {readCards} from '@deckbuilder/core/formats/readCards';
import {useEffect, useRef, useState} from 'react';
import {useServices} from '@/context/services';

export interface Progress {
  done: number;
  total: number;
}

type Stage =
  | {name: 'choosing'; error?: unknown}
  | {name: 'working'; progress?: Progress}
  | {name: 'ready'; plan: ImportPlan; file: TextFile};

/** Takes a text from wherever the user has it to a plan that can be previewed. Saves nothing. */
export function useImportPlan() {
  const {store, cards} = useServices();
  const [stage, setStage] = useState<Stage>({name: 'choosing'});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(obtain: () => Promise<TextFile | null>) {
    running.current?.abort();
    const {signal} = (running.current = new AbortController());
    const enter = (next: Stage) => signal.aborted || setStage(next);
    try {
      const file = await obtain();
      if (!file) return;
      enter({name: 'working'});
      const plan = await planImport(await readCards(file.text, signal), cards, {
        signal,
        currency: store.read(currencySlot),
        known: store.list('cards'),
        onProgress: (done, total) => enter({name: 'working', progress: {done, total}}),
      });
      enter({name: 'ready', plan, file});
    } catch (error) {
      enter({name: 'choosing', error});
    }
  }

  function reset() {
    running.current?.abort();
    setStage({name: 'choosing'});
  }

  return {stage, start, reset};
}
