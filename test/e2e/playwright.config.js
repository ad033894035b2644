module.exports = {
  testMatch: '*.spec.js',
  globalSetup: './serve.js',
  outputDir: '../../build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
};
