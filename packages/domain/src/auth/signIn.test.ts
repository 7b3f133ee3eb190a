import { extractSignInCode } from './signIn';

it.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['0123456', '012345'],
  ['012345 is your Locumfolio sign-in code', '012345'],
  ['09:41 Your code is 012345. It works for 10 minutes.', '012345'],
  ['code', ''],
])('extracts from %j the code %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
