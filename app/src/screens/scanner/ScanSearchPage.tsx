import {SearchedCardSheet} from '@/components/scanner/SearchedCardSheet';
import type {PageProps} from '@/navigation/pages';
import {SearchPage} from '@/screens/search/SearchPage';

export const ScanSearchPage = ({route}: PageProps<'ScanSearch'>) => (
  <SearchPage route={route} AddSheet={SearchedCardSheet} />
);
