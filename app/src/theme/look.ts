import {ensure} from '@deckbuilder/core/shared/collections';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Palette, PALETTES, type Scheme} from './palette';

/** Provide a scheme to fix it for part of the app, as the scanner does with `dark`. */
export const SchemeContext = createContext<Scheme>('light');

export const usePalette = () => PALETTES[useContext(SchemeContext)];

/** Makes a hook that gives styles for the current scheme, each built once. */
export function defineLook<T extends StyleSheet.NamedStyles<T>>(describe: (palette: Palette) => T) {
  const sheets = new Map<Palette, T>();
  return function useLook(): T {
    const palette = usePalette();
    return ensure(sheets, palette, () => StyleSheet.create(describe(palette)));
  };
}

export const SHADOWS = {
  panel: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)'},
  floating: {boxShadow: '0 3px 6px rgba(0, 0, 0, 0.3)'},
};
