import {defineSlot} from '@deckbuilder/core/store/tables';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const appearanceSlot = defineSlot<(typeof APPEARANCES)[number]>('appearance', 'system');
