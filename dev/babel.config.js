// Babel reads only the project root's configuration, and the preview's root is this directory.
module.exports = require('../babel.config');
