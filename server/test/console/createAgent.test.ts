import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { signIn } from '../../src/services/auth/signIn.js';
import { createAgent } from '../../src/services/support/agents.js';
import { createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const PHONE = '+525512345678';

function runCreateAgent(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/createAgent.ts', ...commandArguments],
    {
      env: { ...process.env, ...server.context.settings },
    },
  );
}

test('the command creates an agent from a number typed with spaces', async () => {
  await runCreateAgent('55', '1234', '5678', '--name', 'Sofía Vargas');

  const { account } = await signIn(server.context, PHONE);
  assert.deepEqual([account.role, account.name], ['agent', 'Sofía Vargas']);
});

test('the command prints its usage and fails without a number', async () => {
  await assert.rejects(runCreateAgent(), { code: 1, stderr: /^Usage: npm run agent:create/ });
});

test('promotes a number that signed in without choosing a role', async () => {
  const { account } = await signIn(server.context, PHONE);

  const agent = await createAgent(server.context, PHONE);

  assert.deepEqual([agent.id, agent.role, agent.name], [account.id, 'agent', 'Soporte 5678']);
});

test("a repeated call keeps the agent's name", async () => {
  await createAgent(server.context, PHONE, 'Sofía Vargas');

  assert.equal((await createAgent(server.context, PHONE)).name, 'Sofía Vargas');
});

test("refuses a passenger's number", async () => {
  await createPassenger(server, { phone: PHONE });

  await assert.rejects(createAgent(server.context, PHONE), /role passenger/);
});
