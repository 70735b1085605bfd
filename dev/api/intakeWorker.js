// A thread inherits no TypeScript loader from tsx, Jest or Playwright, so it brings its own.
require('tsx/cjs');

exports.work = require('../../server/intake/worker').work;
