const devConfig = require('../app.config');

module.exports = { ...devConfig, slug: 'tedori-demo', web: { favicon: '../../assets/icon.png' } };
