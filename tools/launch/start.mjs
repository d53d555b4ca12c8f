// `npm start`: runs the product from a checkout.
import {join} from 'node:path';
import {buildIfStale, installIfMissing} from './checkout.mjs';

installIfMissing();
buildIfStale();

const {require} = await import('tsx/cjs/api');
const {launch} = require('./launch.ts', import.meta.url);
await launch({webRoot: join(import.meta.dirname, '../../app/dist')});
