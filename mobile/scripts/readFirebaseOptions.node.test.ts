import { join } from 'node:path';
import { readFirebaseOptions } from './readFirebaseOptions';

const EXAMPLE_ENV_PATH = join(__dirname, '../../.env.example');
const ABSENT_ENV_PATH = join(__dirname, 'absent.env');

describe('readFirebaseOptions', () => {
  it('reads every option from a copy of .env.example', () => {
    expect(readFirebaseOptions({}, EXAMPLE_ENV_PATH)).toEqual({
      apiKey: 'your-api-key',
      projectId: 'your-project-id',
      appId: 'your-app-id',
    });
  });

  it('prefers the environment to the file', () => {
    const options = readFirebaseOptions({ LOCUMFOLIO_FIREBASE_PROJECT_ID: 'staging' }, EXAMPLE_ENV_PATH);

    expect(options.projectId).toBe('staging');
  });

  it('names the variables that are missing', () => {
    expect(() => readFirebaseOptions({ LOCUMFOLIO_FIREBASE_API_KEY: 'key' }, ABSENT_ENV_PATH)).toThrow(
      'needs LOCUMFOLIO_FIREBASE_PROJECT_ID, LOCUMFOLIO_FIREBASE_APP_ID.',
    );
  });
});
