const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'shared-stands-alone',
      { path: '^shared/' },
      { path: '^(server|mobile)/|^node_modules/(react|expo|express)' },
    ),
    forbid('shared-does-no-io', { path: '^shared/' }, { dependencyTypes: ['core'] }),
    forbid('server-knows-no-app', { path: '^server/' }, { path: '^mobile/' }),
    forbid('app-knows-no-server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('stand-ins-never-ship', { path: '^(shared|server|mobile)/' }, { path: '^(dev|test|bench)/' }),
    forbid(
      'only-entries-pick-a-platform',
      { path: '^mobile/src/', pathNot: '^mobile/src/platform/' },
      { path: '^mobile/src/platform/' },
    ),
    forbid(
      'kit-knows-no-screen',
      { path: '^mobile/src/(components|hooks|store|sync|api|theme|i18n)/' },
      { path: '^mobile/src/screens/' },
    ),
    forbid('no-cycles', { pathNot: 'node_modules' }, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/dist/|/\\.expo/|\\.generated\\.|^bench/rxdb/node_modules/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
