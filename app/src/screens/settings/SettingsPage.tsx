import {Page} from '../../components/shared/Page';

export function SettingsPage() {
  return <Page>{null}</Page>;
}
