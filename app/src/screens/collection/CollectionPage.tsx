import {Page} from '../../components/shared/Page';

export function CollectionPage() {
  return <Page>{null}</Page>;
}
