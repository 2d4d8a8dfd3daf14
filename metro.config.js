// Metro configuration of the phone entry point.
const { createMetroConfig } = require('./tools/createMetroConfig');

module.exports = createMetroConfig(__dirname);
