import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {SchemeContext} from './look';
import type {Scheme} from './palette';

interface Props {
  appearance?: Scheme | 'system';
  /** The scope is mounted but covered by another page, so it leaves the status bar alone. */
  isCovered?: boolean;
  children: ReactNode;
}

export function SchemeScope({appearance = 'system', isCovered, children}: Props) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  return (
    <SchemeContext value={scheme}>
      {!isCovered && <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />}
      {children}
    </SchemeContext>
  );
}
