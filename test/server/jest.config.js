module.exports = require('../jest.base')('server');
