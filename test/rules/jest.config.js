module.exports = require('../jest.base')('rules');
