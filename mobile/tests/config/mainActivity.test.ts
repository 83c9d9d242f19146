import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { withCurrentIntent } from '../../plugins/withCurrentIntent';

const TEMPLATE_SOURCE = execFileSync(
  'tar',
  [
    '-xzOf',
    path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const config = withCurrentIntent({ name: 'Engawa', slug: 'engawa' });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test('a restored link is cleared before React Native starts', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(
    /fun onCreate\(.*intent\.data = null.*super\.onCreate/s,
  );
});

test('a new intent replaces the intent of the activity', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(/fun onNewIntent\(.*\{\s+setIntent\(intent\)/);
});

test('a second prebuild changes nothing', async () => {
  const source = await applyPlugin(TEMPLATE_SOURCE);

  expect(await applyPlugin(source)).toBe(source);
});
