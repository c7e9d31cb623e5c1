// Takes from Node what Hermes lacks, or has only lately gained, so that code which needs it fails here too.
const ABSENT: [object, string[]][] = [
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [globalThis, ['crypto', 'WebAssembly']],
];

for (const [owner, names] of ABSENT) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}

// The phone has no network: a fetch fails, and Firestore's requests go unanswered.
Object.assign(globalThis, {
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  XMLHttpRequest: class {
    open() {}
    setRequestHeader() {}
    send() {}
    abort() {}
  },
});
