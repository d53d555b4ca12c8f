import {ensureModels} from './prepare';

const written = ensureModels();
console.log(
  written.length > 0 ? `Prepared: ${written.join(', ')}.` : 'The text model is up to date.',
);
