import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

import { DURATION_EXTRA } from '@/domain/intents';

const KOTLIN_DIRECTORY = 'modules/foredawn-android/android/src/main/java/app/foredawn/platform';
const KOTLIN_FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\)(?: Coroutine)? \{(?:([^{}()]*?)->)?/g;

const readText = (path) => readFileSync(path, 'utf8');
const kotlinModule = readText(`${KOTLIN_DIRECTORY}/ForedawnAndroidModule.kt`);
const binding = ts.createSourceFile(
  'binding.ts',
  readText('src/native-modules/foredawnAndroid.ts'),
  ts.ScriptTarget.Latest,
  true,
);

function findSourceFiles(directories, pattern) {
  return directories
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`))
    .filter((path) => /\.(kt|tsx?)$/.test(path) && pattern.test(readText(path)));
}

function readConstant(path, name) {
  return readText(path).match(new RegExp(`${name} = ["'](.+)["']`))[1];
}

function listKotlinFunctions() {
  return [...kotlinModule.matchAll(KOTLIN_FUNCTION_PATTERN)].map(
    ([, asyncPrefix, name, parameterList = '']) => ({
      name,
      isAsync: asyncPrefix !== undefined,
      parameters: [...parameterList.matchAll(/(\w+): \w+(\?)?/g)].map(
        ([, parameterName, nullableSuffix]) => ({
          name: parameterName,
          isNullable: nullableSuffix !== undefined,
        }),
      ),
    }),
  );
}

function listTypeScriptFunctions() {
  return binding.statements.find(ts.isClassDeclaration).members.map((method) => ({
    name: method.name.text,
    isAsync: method.type.getText().startsWith('Promise<'),
    parameters: method.parameters.map((parameter) => ({
      name: parameter.name.text,
      isNullable: parameter.type.getText().endsWith('| null'),
    })),
  }));
}

describe('Kotlin and TypeScript', () => {
  test('use the same module name', () => {
    const [, moduleName] = kotlinModule.match(/\bName\("(\w+)"\)/);

    expect(binding.text).toContain(`requireNativeModule<ForedawnAndroidModule>('${moduleName}')`);
  });

  test('declare the same functions with the same parameters', () => {
    expect(listKotlinFunctions()).toEqual(listTypeScriptFunctions());
  });

  test('declare the same events', () => {
    const eventsType = binding.statements.find(
      (statement) => statement.name?.text === 'ForedawnAndroidEvents',
    );
    const eventNames = eventsType.type.members.map((member) => member.name.text);

    expect(kotlinModule.match(/\bEvents\((.+)\)/)[1].match(/\w+/g)).toEqual(eventNames);
    expect(kotlinModule.match(/(?<=sendEvent\(")\w+/g)).toEqual(eventNames);
  });

  test('use the same headless task name', () => {
    expect(readConstant(`${KOTLIN_DIRECTORY}/BroadcastTask.kt`, 'BROADCAST_TASK_NAME')).toBe(
      readConstant('src/native-modules/headlessTasks.ts', 'BROADCAST_TASK_NAME'),
    );
  });

  test('use the same alarm kind to repeat a task', () => {
    const kind = readConstant(`${KOTLIN_DIRECTORY}/BroadcastTask.kt`, 'RETRY_ALARM_KIND');

    expect(readText('src/native-modules/headlessTasks.ts')).toContain(`cancelExactAlarm('${kind}')`);
  });

  test('use the same action for the service retry alarm', () => {
    const prefix = readConstant(`${KOTLIN_DIRECTORY}/ExactAlarms.kt`, 'ALARM_ACTION_PREFIX');

    expect(readConstant('src/native-modules/serviceRetry.ts', 'SERVICE_RETRY_ACTION')).toBe(
      `${prefix}serviceRetry`,
    );
  });

  test('use the same name for the duration extra', () => {
    expect(readConstant(`${KOTLIN_DIRECTORY}/AutomationReceiver.kt`, 'DURATION_EXTRA')).toBe(DURATION_EXTRA);
  });
});

test("nothing sets an alarm clock, which would hide the user's alarm", () => {
  expect(findSourceFiles([KOTLIN_DIRECTORY, 'src'], /setAlarmClock|SET_ALARM_CLOCK/)).toEqual([]);
});

test('only one file imports Notifee', () => {
  expect(findSourceFiles(['src'], /@notifee\//)).toEqual(['src/native-modules/notifications.ts']);
});
