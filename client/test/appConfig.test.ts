jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config) => config }));

describe('the native build', () => {
  function configFor(command, env) {
    jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...env });
    let config;
    jest.isolateModules(() => (config = jest.requireActual('../app.config').default));
    return config;
  }
  afterEach(() => jest.restoreAllMocks());

  test('opts in to scenes on iOS', () => {
    expect(configFor('prebuild').plugins).toContainEqual([
      'expo-build-properties',
      { ios: { enableSceneSupport: true } },
    ]);
  });

  test('fails a release that has no server address', () => {
    expect(() => configFor('export:embed')).toThrow('EXPO_PUBLIC_API_URL');
    expect(configFor('export:embed', { EXPO_PUBLIC_API_URL: 'https://solver.example' }).name).toBeTruthy();
  });
});
