/** An init script. React reports each commit to the DevTools hook, in a production build too. */
export function countReactCommits() {
  globalThis.reactCommitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (globalThis.reactCommitCount += 1),
  };
}
