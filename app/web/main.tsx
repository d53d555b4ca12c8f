import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {keepForOffline} from './keepForOffline';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
keepForOffline();
