import { demoLogin, startDemo } from './start-demo';

await startDemo(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
console.log(`
Sign in as ${demoLogin.email} with the password ${demoLogin.password}
The diary is made anew at each start. Mail from the server is printed here.
`);
