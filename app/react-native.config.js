const {join} = require('node:path');

module.exports = {
  dependencies: {
    'deckbuilder-billing': {root: join(__dirname, 'modules/billing')},
  },
};
