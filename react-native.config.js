const path = require('node:path');

module.exports = {
  dependencies: {
    'panelloft-rar': { root: path.join(__dirname, 'modules/rar') },
  },
};
