/** What the fake server accepts. None of it is in a release build. */
export const TEST_LOGIN = {
  adminKey: 'ad31'.repeat(16),
  /** May read everything and change nothing. */
  viewerKey: '5eed'.repeat(16),
  sshUser: 'root',
  sshPassword: 'belfry-test-password',
}
