const { getConfig } = require('expo/config');

const { name, slug, scheme, userInterfaceStyle, extra } = getConfig(`${__dirname}/../..`).exp;

module.exports = { name, slug, scheme, userInterfaceStyle, extra, platforms: ['ios', 'android'] };
