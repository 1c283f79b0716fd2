// `npm run -s dev:create-token -- EMAIL`: prints a bearer token for a development user.
import { runManagementCommand } from './stack/python.ts';

runManagementCommand(['create_token', ...process.argv.slice(2)]);
