// Checks the watch apps as far as is possible without Apple's or Google's SDK. Nothing is compiled.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { extname, join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);
const APP_DIRECTORY = 'apps/mobile';
const NATIVE_DIRECTORIES = ['modules', 'targets', 'wear'];
const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'];

const readText = (...segments) => readFileSync(join(...segments), 'utf8');
const { snapshot, action } = JSON.parse(
  readText(APP_DIRECTORY, 'modules/watch-bridge/fixture.json'),
);
const EXAMPLES = {
  WatchSnapshot: snapshot,
  WatchLabels: snapshot.labels,
  WatchNotice: snapshot.notices[0],
  WatchBooking: snapshot.bookings[0],
  WatchPackage: snapshot.packages[0],
  WatchAction: action,
};

const LANGUAGES = {
  swift: {
    extension: '.swift',
    modelPath: 'targets/watch/Snapshot.swift',
    palettePath: 'targets/watch/expo-target.config.js',
    fieldNodeType: 'property_declaration',
    longType: 'Int64',
    formatListType: (itemType) => `[${itemType}]`,
  },
  kotlin: {
    extension: '.kt',
    modelPath: 'wear/src/main/java/app/varanda/wear/Snapshot.kt',
    palettePath: 'wear/src/main/java/app/varanda/wear/Theme.kt',
    fieldNodeType: 'class_parameter',
    longType: 'Long',
    formatListType: (itemType) => `List<${itemType}>`,
  },
};

function listSources(extension) {
  return NATIVE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(APP_DIRECTORY, directory), { recursive: true })
      .filter((path) => extname(path) === extension && !path.split('/').includes('build'))
      .map((path) => join(directory, path)),
  );
}

/** Returns the type that decodes the fixture's `value`. The fixture's nulls are strings. */
function getExpectedType(value, language) {
  if (value === null) return 'String?';
  if (typeof value === 'string') return 'String';
  if (typeof value === 'number') return value < 2 ** 31 ? 'Int' : language.longType;
  if (Array.isArray(value)) return language.formatListType(getExpectedType(value[0], language));
  return Object.keys(EXAMPLES).find((name) => EXAMPLES[name] === value);
}

/** Returns field name -> type for the struct or data class `typeName`. */
function getDeclaredFields(rootNode, typeName, { fieldNodeType }) {
  const declaration = rootNode
    .descendantsOfType('class_declaration')
    .find((node) => node.namedChildren.some((child) => child.text === typeName));
  assert.ok(declaration, `${typeName} is not declared`);
  const fields = declaration
    .descendantsOfType(fieldNodeType)
    .filter((node) => node.parent.parent.id === declaration.id)
    .map((node) => /(\w+): (\S+)$/.exec(node.text).slice(1));
  return Object.fromEntries(fields);
}

function findSyntaxError(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findSyntaxError(child) : node;
}

await Parser.init();
for (const [name, language] of Object.entries(LANGUAGES)) {
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const parseSource = (path) => parser.parse(readText(APP_DIRECTORY, path)).rootNode;

  describe(name, () => {
    for (const path of listSources(language.extension)) {
      test(`${path} parses`, () => {
        const rootNode = parseSource(path);
        const line = findSyntaxError(rootNode).startPosition.row + 1;
        assert.ok(!rootNode.hasError, `Syntax error at ${path}:${line}`);
      });
    }

    for (const [typeName, example] of Object.entries(EXAMPLES)) {
      test(`${typeName} has the fields of the fixture`, () => {
        const fields = getDeclaredFields(parseSource(language.modelPath), typeName, language);
        assert.deepEqual(Object.keys(fields), Object.keys(example));
        for (const [field, value] of Object.entries(example)) {
          // An optional field also decodes a present value.
          const type = value === null ? fields[field] : fields[field].replace(/\?$/, '');
          assert.equal(type, getExpectedType(value, language), `Type of ${typeName}.${field}`);
        }
      });
    }

    test('the snapshot version is that of the fixture', () => {
      const [, version] = /snapshot_?version = (\d+)/i.exec(
        readText(APP_DIRECTORY, language.modelPath),
      );
      assert.equal(Number(version), snapshot.version);
    });

    test('every colour is a design token', () => {
      const tokens = readText('packages/ui/src/tokens.ts');
      const colors = readText(APP_DIRECTORY, language.palettePath).match(/(?<=#|0xFF)[\dA-F]{6}/g);
      assert.deepEqual(
        colors.filter((color) => !tokens.includes(`'#${color}'`)),
        [],
      );
    });
  });
}

describe('prebuild', () => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'varanda-prebuild-'));
  const runExpoTool = (tool, ...args) =>
    execFileSync(resolve('node_modules/.bin', tool), args, {
      cwd: projectDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'ABCDE12345' },
    });

  before(() => {
    for (const input of [...PREBUILD_INPUTS, ...NATIVE_DIRECTORIES]) {
      cpSync(join(APP_DIRECTORY, input), join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    runExpoTool('expo', 'prebuild', '--no-install');
  });
  after(() => rmSync(projectDirectory, { recursive: true }));

  test('embeds the watchOS target in the iOS app', () => {
    const project = readText(projectDirectory, 'ios/Varanda.xcodeproj/project.pbxproj');
    assert.match(project, /SDKROOT = watchos;/);
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.varanda\.watchkitapp"?;/);
    assert.match(project, /WKCompanionAppBundleIdentifier = "?app\.varanda"?;/);
    assert.match(project, /VarandaWatch\.app in Embed Watch Content/);
  });

  test('includes the Wear OS module in the Android project', () => {
    const settings = readText(projectDirectory, 'android/settings.gradle');
    const [, path] = /include ':wear'\n.*new File\(rootDir, '(.+)'\)/.exec(settings);
    assert.ok(existsSync(join(projectDirectory, 'android', path, 'build.gradle')));
  });

  for (const platform of ['apple', 'android']) {
    test(`autolinks the bridge module on ${platform}`, () => {
      const output = runExpoTool('expo-modules-autolinking', 'resolve', '-p', platform, '--json');
      assert.match(output, /WatchBridgeModule/);
    });
  }
});
