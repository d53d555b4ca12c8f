import {Page} from '../../components/shared/Page';

export function DecksPage() {
  return <Page>{null}</Page>;
}
