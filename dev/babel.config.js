// The dev entry point compiles exactly as the app does.
module.exports = require('../babel.config');
