// The operator's command; see docs/accounts-and-moderation.md.
import { CodedError } from '../shared/errorCodes.js';
import { createContext } from '../src/createContext.js';
import {
  createProductionServices,
  SECRET_NAMES,
  SETTING_NAMES,
} from '../src/productionServices.js';
import { runModerationCommand } from '../src/reports/moderation.js';

const REQUIRED_NAMES = ['GOOGLE_APPLICATION_CREDENTIALS', ...SETTING_NAMES, ...SECRET_NAMES];

const missingNames = REQUIRED_NAMES.filter((name) => process.env[name] === undefined);
if (missingNames.length > 0) {
  console.error(`Set these environment variables first: ${missingNames.join(', ')}`);
  process.exit(1);
}

try {
  const context = createContext(createProductionServices((name) => process.env[name]));
  console.log(await runModerationCommand(context, process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof CodedError ? error.message : error);
  process.exitCode = 1;
}
