import {Page} from '../../components/shared/Page';

export function PlayPage() {
  return <Page>{null}</Page>;
}
