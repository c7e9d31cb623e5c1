/** Keeps the server's log out of the test's output, and gives a function that reads it. */
export function captureLogs() {
  const write = jest
    .spyOn(require('firebase-functions/logger'), 'write')
    .mockImplementation();
  return () => JSON.stringify(write.mock.calls);
}
