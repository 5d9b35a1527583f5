import { format } from 'node:util';

let consoleMessages;

// Any warning or error, from React or elsewhere, fails the test that caused it.
beforeEach(() => {
  consoleMessages = [];
  const recordMessage = (...args) => consoleMessages.push(format(...args));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'info').mockImplementation(() => {});
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
