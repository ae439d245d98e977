import { purgeAccount } from './accountDeletion.js';

export const tasks = { 'accounts.purge': purgeAccount };
