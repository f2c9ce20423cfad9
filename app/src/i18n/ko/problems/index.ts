import { device } from './device';
import { fields } from './fields';
import { files } from './files';
import { records } from './records';
import { server } from './server';
import { tools } from './tools';

export const problems = { ...fields, ...records, ...server, ...files, ...tools, ...device };
