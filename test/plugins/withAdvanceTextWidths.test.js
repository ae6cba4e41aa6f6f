import withAdvanceTextWidths from '../../plugins/withAdvanceTextWidths';

test('turns useBoundsForWidth off in the app theme', async () => {
  const config = withAdvanceTextWidths({ name: 'Tedori', slug: 'tedori' });

  const { modResults } = await config.mods.android.styles({
    ...config,
    modRequest: {},
    modResults: { resources: { style: [{ $: { name: 'AppTheme' }, item: [] }] } },
  });

  expect(modResults.resources.style).toEqual([
    { $: { name: 'AppTheme' }, item: [{ $: { name: 'android:useBoundsForWidth' }, _: 'false' }] },
  ]);
});
