require('tsx/cjs');

const config = require('../frontend/app.config.ts').default;

// Its own identifier keeps the development build's data and stand-ins apart from the store's app.
const applicationId = `${config.android.package}.dev`;

module.exports = {
  ...config,
  name: `${config.name} Dev`,
  scheme: 'sorrel',
  ios: { ...config.ios, bundleIdentifier: applicationId },
  android: { ...config.android, package: applicationId },
};
