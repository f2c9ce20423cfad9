const FRAME = /^\s*at [\w$.<>? ]+ \(.*(:\d+:\d+|native)\)$/;
const ERROR_TYPE = /^[A-Za-z]{0,40}Error$/;

/**
 * An error's type and call stack, and nothing else. Messages and attached fields are dropped whole, since no pattern
 * can tell an amount, a name, an e-mail address or a token from harmless text.
 */
export function anonymousError(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const type = ERROR_TYPE.test(name) ? name : 'Error';
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(type), { name: type, stack: [`${type}: ${type}`, ...frames].join('\n') });
}
