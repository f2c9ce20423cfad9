import { localDayOf } from '@fire/core';
import { startServer } from '../e2e/support/server';
import { createUser } from '../e2e/support/user';
import { furnishHousehold } from './household';

const server = await startServer();
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop().then(() => process.exit()));

const user = await createUser(server.url, {
  email: 'demo@example.com',
  password: 'made-up prices',
  displayName: 'Demo (made-up prices)',
});
await furnishHousehold(user, localDayOf(new Date()));

console.log(`
The demo is at ${server.url}/app/
  E-mail    ${user.email}
  Password  ${user.password}
Every price and rate in it is made up. Ctrl+C ends it and deletes its data.`);
