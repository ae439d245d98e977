/** The structured entries that the functions have logged, which are kept out of test output. */
export const functionLogs = [];

for (const method of ['debug', 'info', 'warn', 'error']) {
  const writeToConsole = console[method];
  console[method] = (...values) => {
    const isLogEntry = typeof values[0] === 'string' && /^\{.*"severity":/.test(values[0]);
    if (isLogEntry) functionLogs.push(JSON.parse(values[0]));
    else writeToConsole(...values);
  };
}
