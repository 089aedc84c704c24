import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { check, inTempFolder, REPOSITORY, runExpo } from './support';

const MAX_ANDROID_MEGABYTES = 12.5;
const TOOLING_FOLDERS = ['dev', 'test', 'bench', 'e2e'];
const PHONE_DEVICE = '/src/infrastructure/device/phoneDevice.ts';

// Hermes's compiler is not built for Linux on Arm.
const canCompile = !(process.platform === 'linux' && process.arch.startsWith('arm'));

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const versionsSchema = z.record(z.string(), z.string()).default({});
const packageSchema = z.object({ dependencies: versionsSchema, devDependencies: versionsSchema });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
}

function toolingPackages(): string[] {
  const app = packageSchema.parse(readJson(join(REPOSITORY, 'package.json')));
  const preview = packageSchema.parse(readJson(join(REPOSITORY, 'dev/package.json')));
  const tooling = { ...app.devDependencies, ...preview.dependencies, ...preview.devDependencies };
  return Object.keys(tooling).filter((name) => !(name in app.dependencies));
}

/** The tooling folders and packages from which a bundle holds a module. */
function toolingAmong(modules: string[]): string[] {
  const folders = TOOLING_FOLDERS.filter((name) =>
    modules.some((path) => path.startsWith(`/${name}/`)),
  );
  const packages = toolingPackages().filter((name) =>
    modules.some((path) => path.includes(`/node_modules/${name}/`)),
  );
  const tests = modules.filter((path) => path.includes('/__tests__/'));
  return [...folders, ...packages, ...tests];
}

/** Gives the exported files. */
function exportApp(platform: 'ios' | 'android', folder: string): string[] {
  const output = join(folder, platform);
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', output];
  runExpo('cli', canCompile ? args : [...args, '--no-bytecode'], REPOSITORY);
  return filesUnder(output);
}

function checkModules(system: string, files: string[]): void {
  const maps = files.filter((path) => path.endsWith('.map'));
  const modules = maps.flatMap((path) => sourceMapSchema.parse(readJson(path)).sources);
  const tooling = toolingAmong(modules);
  const found = tooling.length > 0 ? `: found ${tooling.join(', ')}` : '';

  check(`${system} ships the phone's own adapters`, modules.includes(PHONE_DEVICE));
  check(`${system} ships no tooling in its ${modules.length} modules${found}`, found === '');
}

function checkAndroidSize(files: string[]): void {
  const shipped = files.filter((path) => !path.endsWith('.map'));
  const megabytes = shipped.reduce((sum, path) => sum + statSync(path).size, 0) / 1_000_000;
  const form = canCompile ? 'bytecode' : 'JavaScript';
  check(
    `Android's export is at most ${MAX_ANDROID_MEGABYTES} MB: ${megabytes.toFixed(2)} MB as ${form}`,
    megabytes <= MAX_ANDROID_MEGABYTES,
  );
}

inTempFolder((folder) => {
  checkModules('iOS', exportApp('ios', folder));

  const android = exportApp('android', folder);
  checkModules('Android', android);
  checkAndroidSize(android);
});
