const { version } = require('../package.json');

module.exports = { name: 'Sizerun', slug: 'sizerun-preview', version, platforms: ['web'] };
