// Runs the steps of a native build that need no platform SDK: autolinking and codegen.
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { MOBILE_DIRECTORY, runCommand } from './runCommand';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<'ios' | 'android', object | null> } | undefined>;
}

const CODEGEN_DIRECTORY = join(MOBILE_DIRECTORY, 'build/codegen');

function findPackageDirectory(packageName: string): string {
  const directory = module.paths.map(path => join(path, packageName)).find(path => existsSync(path));
  if (!directory) throw new Error(`Package ${packageName} is not installed`);
  return directory;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(findPackageDirectory(packageName)).some(name => name.endsWith('.podspec'));
}

function readCodegenName(packageName: string): string | undefined {
  const manifestText = readFileSync(join(findPackageDirectory(packageName), 'package.json'), 'utf8');
  return (JSON.parse(manifestText) as { codegenConfig?: { name: string } }).codegenConfig?.name;
}

async function listUnlinkedPackages(packageNames: string[]): Promise<string[]> {
  const config = JSON.parse(await runCommand('react-native', ['config'])) as CliConfig;
  return packageNames.filter(name => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.ios || !platforms.android;
  });
}

async function listPackagesWithoutSpecs(packageNames: string[]): Promise<string[]> {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  await runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);
  const generatedPaths = readdirSync(CODEGEN_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return packageNames.filter(name => {
    const codegenName = readCodegenName(name);
    return codegenName !== undefined && !generatedPaths.some(path => path.includes(codegenName));
  });
}

async function checkNativeModules(): Promise<void> {
  const packageNames = Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name));
  const problems = [
    ...(await listUnlinkedPackages(packageNames)).map(name => `${name} does not autolink on both platforms`),
    ...(await listPackagesWithoutSpecs(packageNames)).map(name => `Codegen produced nothing for ${name}`),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`${packageNames.length} native packages pass autolinking and codegen.`);
}

void checkNativeModules();
