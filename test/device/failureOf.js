const { UnreadableFile } = require('../../src/rules/faults');

/** The fault of the comic's file, or else the message of the tablet's failure. */
const failureOf = promise =>
  promise.then(
    () => 'none',
    error => (error instanceof UnreadableFile ? error.fault : error.message),
  );

module.exports = { failureOf };
