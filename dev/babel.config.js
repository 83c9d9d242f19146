module.exports = require('@engawa/mobile/babel.config');
