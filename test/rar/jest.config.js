module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/rar'],
  testMatch: [process.env.RAR_CORPUS ? '**/*.host.js' : '**/core.host.js'],
  testTimeout: 60000,
  verbose: true,
};
