import {getRandomValues} from 'node:crypto';
import {createContext, runInContext} from 'node:vm';
import {buildSync} from 'esbuild';

/** What V8 has and the phones' Hermes lacks. A new context has none of Node's own globals. */
const REMOVALS = `
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));
  const typedArrays = Object.getPrototypeOf(Uint8Array.prototype);
  const remove = (owner, names) => names.forEach(name => delete owner[name]);
  const removeAllBut = (owner, kept) =>
    remove(owner, Object.getOwnPropertyNames(owner).filter(name => !kept.includes(name)));

  remove(globalThis, ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator']);
  remove(Array, ['fromAsync']);
  remove(Array.prototype, ['toSorted']);
  remove(typedArrays, ['toSorted']);
  remove(Object, ['groupBy']);
  remove(Map, ['groupBy']);
  remove(Set.prototype, ['union', 'intersection', 'difference', 'symmetricDifference',
    'isSubsetOf', 'isSupersetOf', 'isDisjointFrom']);
  removeAllBut(iterators, []);
  removeAllBut(Intl, ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']);
`;

/** What Hermes and React Native add. Results are made inside the context, as they would be there. */
const ADDITIONS = `({encode, fillRandomly, now, ...timers}) => {
  const {setTimeout, clearTimeout, setImmediate, queueMicrotask} = timers;
  Object.assign(globalThis, {
    setTimeout: (work, ms) => Number(setTimeout(work, ms)),
    clearTimeout,
    setImmediate,
    queueMicrotask,
    global: globalThis,
    self: globalThis,
    window: globalThis,
    navigator: {product: 'ReactNative'},
    process: {env: {NODE_ENV: 'production'}},
    performance: {now},
    crypto: {getRandomValues: array => (fillRandomly(array), array)},
    TextEncoder: class {
      encode = text => new Uint8Array(encode(text));
    },
  });
}`;

/** Bundles a module with the exports that Metro would choose, and runs it with a phone's globals. */
export function loadAsOnPhone<Exports>(entry: string): Exports {
  const {outputFiles} = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'loaded',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    logLevel: 'error',
  });
  const context = createContext();
  runInContext(`{${REMOVALS}}`, context);
  runInContext(
    ADDITIONS,
    context,
  )({
    setTimeout,
    clearTimeout,
    setImmediate,
    queueMicrotask,
    now: () => performance.now(),
    fillRandomly: getRandomValues,
    encode: (text: string) => new TextEncoder().encode(text),
  });
  return runInContext(`${outputFiles[0]?.text}; loaded`, context);
}
