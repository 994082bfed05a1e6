import { format } from 'node:util';

/** Fails any test that logs a warning or an error. A test that expects one replaces the spy. */
const loggedMessages: string[] = [];

beforeEach(() => {
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      loggedMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged:\n${messages.join('\n')}`);
});
