const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/images/icon.png',
  web: { favicon: require.resolve('../assets/images/favicon.png') },
};
