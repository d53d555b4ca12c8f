export {buildIfStale as default} from '../../../tools/launch/checkout.mjs';
