import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {SchemeContext} from './look';
import type {Scheme} from './palette';

interface Props {
  appearance?: Scheme | 'system';
  children: ReactNode;
}

export function SchemeScope({appearance = 'system', children}: Props) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}
