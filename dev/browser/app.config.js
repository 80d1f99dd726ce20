const createAppConfig = require('../../app.config');

module.exports = (context) => ({ ...createAppConfig(context), platforms: ['web'], web: { output: 'single' } });
