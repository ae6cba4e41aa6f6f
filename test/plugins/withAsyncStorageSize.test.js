import withAsyncStorageSize from '../../plugins/withAsyncStorageSize';

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

async function applyPlugin(gradleProperties) {
  const config = withAsyncStorageSize({ name: 'Tedori', slug: 'tedori' });
  const result = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: gradleProperties,
  });
  return result.modResults;
}

test('adds a 256 MB limit after the existing properties', async () => {
  const hermesProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };

  expect(await applyPlugin([hermesProperty])).toEqual([hermesProperty, SIZE_PROPERTY]);
});

test('replaces the limit of an earlier prebuild', async () => {
  expect(await applyPlugin([{ ...SIZE_PROPERTY, value: '6' }])).toEqual([SIZE_PROPERTY]);
});
