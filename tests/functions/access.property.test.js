import { it } from 'mocha';
import { assertAccessProperty } from '../support/accessModel/assertAccessProperty.js';
import { setUpBackend } from '../support/functionsHarness.js';

const backend = setUpBackend();

it('gives each reader the access that the sharing rules state, through 60 random changes', () =>
  assertAccessProperty(backend, { seed: 1, runCount: 2, stepCount: 30 }));
