require('tsx/cjs');

module.exports = require('../frontend/app.config.ts').default;
