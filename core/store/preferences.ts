import type {Currency} from '../cards/card';
import {defineSlot} from './tables';

export const currencySlot = defineSlot<Currency>('currency', 'usd');

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const appearanceSlot = defineSlot<(typeof APPEARANCES)[number]>('appearance', 'system');
