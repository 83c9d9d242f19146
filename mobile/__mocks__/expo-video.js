module.exports = require('../tests/support/fakeExpoVideo');
