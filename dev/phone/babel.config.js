module.exports = require('@locumfolio/mobile/babel.config');
