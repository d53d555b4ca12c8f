export const account = {
  title: 'Account',
  signIn: 'Sign in with Apple',
  signInFailed: 'Sign-in failed. {{cause}}',
  localMode: 'Local mode: a stand-in for Apple signs you in, and your data stays on this computer.',
  unofficial: 'Unofficial. Not affiliated with Wizards of the Coast.',
  localAccount: 'Local account',
  appleAccount: 'Signed in with Apple',
  pitch: {
    scan: 'Scan your cards and know their worth',
    decks: 'Build and score Commander decks',
    table: 'Trade fairly and keep score',
  },
  ending: {
    expired:
      'Your session has ended. Sign in again: changes not yet synced are safe on this device.',
    deleted: 'Your account was deleted, and its data removed from this device.',
    deletedNotRevoked:
      'Your account was deleted. Apple could not be told, so remove this app under Sign in with Apple in your Apple Account.',
  },
  kept: {
    title: 'Data kept on this device',
    apple: 'Apple account',
    local: 'Local account “{{subject}}”',
    sample: 'Local account “{{subject}}”, sample cards',
    earlier: 'An earlier account',
    save: 'Save a backup',
    saveHint:
      'If signing in does not bring its cards back, save a backup and restore it in Settings.',
    remove: 'Remove',
    question: 'Remove this data?',
    warning:
      '{{name}}: its cards, decks, trades and games are removed from this device. What was synced stays on the server. Anything else is lost for good.',
  },
  server: {
    label: 'Server address',
    current: 'Server: {{serverUrl}}',
    wrong: 'Enter an https address, such as https://cards.example.com.',
  },
  display: 'Display',
  currency: {label: 'Currency', usd: 'USD', eur: 'EUR'},
  appearance: {label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark'},
  plan: {
    title: 'Subscription',
    free: 'Free plan',
    freeHint: '{{free}} AI requests a day',
    premium: 'Premium',
    premiumHint:
      '{{premium}} AI requests a day. Paid until {{until, datetime(dateStyle: medium)}}.',
    upgrade: 'Upgrade',
  },
  upgrade: {
    title: 'Upgrade to Premium',
    offer:
      'Premium gives you {{premium}} AI requests a day, in place of {{free}}, for building decks, analysing them and making packages. Everything else is free.',
    buy: 'Subscribe for {{price}} a month',
    restore: 'Restore purchase',
    terms: "Renews each month until you cancel it in your store's subscription settings.",
    standIn: 'Local mode: this store is a stand-in, and nothing is charged.',
    phoneOnly: 'Subscribe in the phone app. Premium then applies here too.',
    noProducts: 'The store did not give a price.',
    done: 'Premium is active',
  },
  policies: {terms: 'Terms of use', privacy: 'Privacy policy'},
  data: {
    title: 'Your data',
    import: 'Import',
    importHint: "A collection or deck from another app's file",
    exportAll: 'Export all',
    exportAllHint: 'Save or restore a full backup',
  },
  sync: {
    inStep: 'Everything is synced',
    nothingWaiting: 'No changes waiting',
    waiting_one: '{{count, number}} change waiting',
    waiting_other: '{{count, number}} changes waiting',
    last: 'Last synced at {{at, datetime(timeStyle: short)}}',
    now: 'Sync now',
    down: 'Fetching your cards and decks…',
    up: 'Sending your changes…',
    refused: 'The server refused “{{name}}”, which stays on this device. {{problem}}',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    safe: 'Everything is synced, and will be here when you sign in again.',
    unsent_one: '1 change is not synced. It stays on this device until you sign in here again.',
    unsent_other:
      '{{count, number}} changes are not synced. They stay on this device until you sign in here again.',
  },
  deletion: {
    label: 'Delete account',
    busy: 'Deleting…',
    question: 'Delete your account?',
    warning:
      'Your collection, decks, trades and games are removed from the server and your devices, for good. A subscription is not cancelled: do that in your store.',
  },
  about: 'About',
  noAffiliation:
    'This app is unofficial, and is not affiliated with or endorsed by Wizards of the Coast. Magic: The Gathering and its cards are the property of Wizards of the Coast LLC.',
  scryfallCredit:
    'Card data, pictures and prices come from Scryfall, which does not endorse this app. Prices are daily estimates.',
  refusals: {
    signInRefused: "Apple's answer could not be verified.",
    appleUnreachable: 'The server could not reach Apple.',
    purchasePending: 'The purchase is waiting for approval. Premium starts once it is paid.',
    noSubscription: 'The store has no active subscription for you.',
    ownedElsewhere:
      'This subscription belongs to another account. Sign in with that one to use it.',
    storeUnreachable:
      'The store could not confirm the purchase yet. It is safe, and will be checked again.',
  },
};
