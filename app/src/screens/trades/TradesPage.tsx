import {Page} from '../../components/shared/Page';

export function TradesPage() {
  return <Page>{null}</Page>;
}
