const { TestEnvironment } = require('jest-environment-node');

const NODE_GLOBALS = { fetch, FormData, TextDecoder, URL, URLSearchParams };

/** React Native's test environment with Node's networking, which jest-expo replaces with stubs. */
module.exports = class NetworkEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  handleTestEvent(event) {
    // The `setup` event follows the preset's setup files and precedes the test file.
    if (event.name !== 'setup') {
      return;
    }
    for (const [name, value] of Object.entries(NODE_GLOBALS)) {
      Object.defineProperty(this.global, name, { value, configurable: true, writable: true });
    }
  }
};
