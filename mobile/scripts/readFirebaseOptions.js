const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const ROOT_ENV_PATH = join(__dirname, '../../.env');

const VARIABLE_NAMES = {
  apiKey: 'LOCUMFOLIO_FIREBASE_API_KEY',
  projectId: 'LOCUMFOLIO_FIREBASE_PROJECT_ID',
  appId: 'LOCUMFOLIO_FIREBASE_APP_ID',
};

/** Returns the Firebase options that the production phone and web builds embed. `environment` overrides `envPath`. */
function readFirebaseOptions(environment = process.env, envPath = ROOT_ENV_PATH) {
  const fileVariables = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  const variables = { ...fileVariables, ...environment };
  const missingNames = Object.values(VARIABLE_NAMES).filter(name => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `A production build needs ${missingNames.join(', ')}. Set them in the environment, or copy .env.example to .env and fill it in.`,
    );
  }
  return Object.fromEntries(Object.entries(VARIABLE_NAMES).map(([option, name]) => [option, variables[name]]));
}

module.exports = { readFirebaseOptions };
