import { FUNCTIONS_REGION } from '@locumfolio/domain';

it('makes URL reject a region name, which is how Firebase tells a region from a custom domain', () => {
  globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

  require('./polyfills');

  expect(() => new URL(FUNCTIONS_REGION)).toThrow('Invalid URL');
});
