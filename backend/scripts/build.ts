import { join } from 'node:path';
import { bundleFunctions } from './bundleFunctions';

void bundleFunctions(join(__dirname, '../src/index.ts'), join(__dirname, '../dist'));
