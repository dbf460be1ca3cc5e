import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {
  findAllMatches,
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from './projectFiles';

const {name: libraryName, android, ios, jsSrcsDir} = codegenConfig;
const MODULE_NAMES = listProjectFiles(jsSrcsDir, /Native\w+\.ts$/).map(
  specPath => path.basename(specPath, '.ts'),
);
const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/solfari/app';
const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'solfari-codegen-'));

function runNodeScript(scriptPath, scriptArguments) {
  execFileSync(
    process.execPath,
    [require.resolve(scriptPath), ...scriptArguments],
    {cwd: PROJECT_ROOT},
  );
}

beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    [schemaPath, jsSrcsDir],
  );
  for (const platform of ['android', 'ios']) {
    runNodeScript('react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(outputDirectory, platform)}`,
      `--libraryName=${libraryName}`,
      `--javaPackageName=${android.javaPackageName}`,
    ]);
  }
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

function readGeneratedFile(...pathSegments) {
  return readFileSync(path.join(outputDirectory, ...pathSegments), 'utf8');
}

function findSourceContaining(directory, filePattern, text) {
  return listProjectFiles(directory, filePattern)
    .map(readProjectFile)
    .find(source => source.includes(text));
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

function listEmitMethods(source) {
  return [...new Set(findAllMatches(source, /(emitOn\w+)/g))].sort();
}

/** "stop(@Nullable String id)" is "override fun stop(id: String?)". */
function convertToKotlin(javaSignature) {
  const signature = javaSignature.replace(
    /(@Nullable )?(\w+) (\w+)/g,
    (_parameter, nullable, type, name) =>
      `${name}: ${KOTLIN_TYPES[type] ?? type}${nullable ? '?' : ''}`,
  );
  return `override fun ${signature}`;
}

describe.each(MODULE_NAMES)('%s in Kotlin', moduleName => {
  const readSpec = () =>
    readGeneratedFile(
      'android/java',
      ...android.javaPackageName.split('.'),
      `${moduleName}Spec.java`,
    );
  const source = findSourceContaining(
    KOTLIN_DIRECTORY,
    /\.kt$/,
    `${moduleName}Spec(reactContext)`,
  );

  it('overrides every generated method with its signature', () => {
    const signatures = findAllMatches(
      readSpec(),
      /public abstract void (.+);/g,
    ).map(convertToKotlin);
    const missingSignatures = signatures.filter(
      signature =>
        !removeWhitespace(source).includes(removeWhitespace(signature)),
    );
    expect(signatures).not.toEqual([]);
    expect(missingSignatures).toEqual([]);
  });

  it('emits exactly the generated events', () => {
    expect(listEmitMethods(source)).toEqual(listEmitMethods(readSpec()));
  });

  it('is registered in the package', () => {
    const [className] = findAllMatches(source, /^class (\w+)\(/gm);
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/SolfariPackage.kt`)).toContain(
      `${moduleName}Spec.NAME to ::${className}`,
    );
  });
});

describe.each(MODULE_NAMES)('%s in Objective-C++', moduleName => {
  const source = findSourceContaining(
    'ios/Solfari',
    /\.mm$/,
    `@implementation ${ios.modulesProvider[moduleName]} `,
  );

  function readDeclaration(openingText) {
    const header = readGeneratedFile('ios', libraryName, `${libraryName}.h`);
    const startIndex = header.indexOf(openingText);
    return header.slice(startIndex, header.indexOf('@end', startIndex));
  }

  it('implements every generated method with its signature', () => {
    const signatures = findAllMatches(
      readDeclaration(`@protocol ${moduleName}Spec `),
      /^(- [^;]+);/gm,
    );
    const missingSignatures = signatures.filter(
      signature =>
        !removeWhitespace(source).includes(`${removeWhitespace(signature)}{`),
    );
    expect(signatures).not.toEqual([]);
    expect(missingSignatures).toEqual([]);
  });

  it('emits exactly the generated events', () => {
    const baseClass = readDeclaration(`@interface ${moduleName}SpecBase `);
    expect(listEmitMethods(source)).toEqual(listEmitMethods(baseClass));
  });

  it('extends the generated base class and returns the generated binding under its name', () => {
    expect(source).toContain(`: ${moduleName}SpecBase <`);
    expect(source).toContain(`facebook::react::${moduleName}SpecJSI>(params)`);
    expect(source).toContain(`return @"${moduleName}";`);
  });
});

it('calls exactly the selectors that the Swift store exports', () => {
  const exportedSelectors = findAllMatches(
    readProjectFile('ios/Solfari/Billing/Store.swift'),
    /@objc\((.+)\)\n\s+public func/g,
  );
  const calledSelectors = findAllMatches(
    readProjectFile('ios/Solfari/Billing/SLFBillingModule.mm'),
    /\[(?:\[self store\]|_store) ([^\]\n]+)/g,
  ).map(call => call.replace(/:\S+ ?/g, ':'));
  expect(calledSelectors.sort()).toEqual(exportedSelectors.sort());
});
