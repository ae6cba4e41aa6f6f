module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,store,services,utils,plugins}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/'],
    },
  ],
};
