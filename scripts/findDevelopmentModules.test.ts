import {findDevelopmentModules} from './findDevelopmentModules';

it('finds modules in dev/ and test/ by absolute or relative path', () => {
  const sourcePaths = ['/app/dev/billing.fake.ts', 'test/setup.ts'];
  expect(findDevelopmentModules(sourcePaths, '/app')).toEqual([
    'dev/billing.fake.ts',
    'test/setup.ts',
  ]);
});

it('ignores directories of the same name in dependencies and above the project', () => {
  const sourcePaths = [
    '/dev/app/node_modules/library/dev/index.js',
    '/dev/app/device/index.ts',
  ];
  expect(findDevelopmentModules(sourcePaths, '/dev/app')).toEqual([]);
});
