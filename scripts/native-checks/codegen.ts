import assert from 'node:assert/strict';
import path from 'node:path';

import {
  assertMentions,
  captures,
  filesUnder,
  MOBILE,
  mobilePackage,
  MODULES,
  read,
  run,
} from './workspace';

const GENERATOR = path.join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
const KOTLIN = path.join(MOBILE, 'android/app/src/main/java/app/wingline');

/** Generates every library's bindings, and matches our own modules to theirs by name. */
export async function checkCodegen(scratch: string): Promise<string> {
  const output = path.join(scratch, 'codegen');
  await run(process.execPath, [GENERATOR, '-p', MOBILE, '-t', 'all', '-o', output]);

  function generated(name: string): string {
    const file = filesUnder(output, /./).find(candidate => path.basename(candidate) === name);
    assert.ok(file, `Codegen did not write ${name}`);
    return file;
  }

  const { name: library, jsSrcsDir, ios } = mobilePackage.codegenConfig;
  const required = filesUnder(path.join(MOBILE, jsSrcsDir), /\.ts$/).flatMap(file =>
    captures(read(file), /getEnforcing<Spec>\('(\w+)'\)/g)
  );
  assert.deepEqual(new Set(Object.keys(ios.modulesProvider)), new Set(required));

  for (const [module, iosClass] of Object.entries(ios.modulesProvider)) {
    const spec = `Native${module}Spec`;
    const javaSpec = read(generated(`${spec}.java`));
    const kotlin = path.join(KOTLIN, `${module}Module.kt`);
    const objectiveC = path.join(MOBILE, `ios/Wingline/${iosClass}.mm`);

    assertMentions(kotlin, `import ${captures(javaSpec, /^package (.+);/gm)[0]}.${spec}`);
    assertMentions(generated(`${library}.h`), `@protocol ${spec}`);
    assertMentions(generated('RCTModuleProviders.mm'), iosClass);
    assertMentions(path.join(KOTLIN, 'WinglinePackage.kt'), `"${module}" to ::${module}Module`);
    for (const text of [`@implementation ${iosClass}`, `@"${module}"`, `<${spec}>`, `${spec}JSI`]) {
      assertMentions(objectiveC, text);
    }
    for (const method of captures(javaSpec, /public abstract \w+ (\w+)\(/g)) {
      assertMentions(kotlin, `override fun ${method}(`);
      assertMentions(objectiveC, `)${method}`);
    }
  }
  return `every library, and our ${Object.keys(ios.modulesProvider).join(', ')}`;
}
