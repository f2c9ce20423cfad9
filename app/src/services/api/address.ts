import { fieldProblem, ProblemError } from '@fire/core';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[\p{L}\d](?:[\p{L}\d.-]*[\p{L}\d])?)(:\d{1,5})?(\/[^\s?#\\]*)?$/iu;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The address in one form, `https://host[:port][/path]`. Plain http is refused unless it stays on this device. */
export function parseServerAddress(text: string): string {
  const [, scheme, host, port = '', path = ''] = ADDRESS.exec(text.trim()) ?? [];
  if (!host || Number(port.slice(1)) > 65_535) throw new ProblemError(fieldProblem('serverAddress', 'notAnAddress'));
  const isLoopback = LOOPBACK.test(host.toLowerCase());
  const protocol = scheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (protocol === 'http' && !isLoopback) throw new ProblemError(fieldProblem('serverAddress', 'insecureAddress'));
  // The address that people have at hand is the web app's.
  return `${protocol}://${host.toLowerCase()}${port}${path.replace(/(\/app(\/.*)?|\/+)$/, '')}`;
}
