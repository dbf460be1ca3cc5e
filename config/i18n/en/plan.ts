export const plan = {
  title: 'Learning Plan',
  status: {
    free: 'Free version',
    active: 'Plan active',
    unverified: 'Not confirmed',
    lapsed: 'Plan ended',
  },
  headline: '{{lessonCount}} more piano lessons',
  benefits: {
    lands: '{{total}} more lands',
    songs: '{{total}} more songs',
    stickers: 'All {{total}} stickers',
  },
  freeContent:
    'Always free: land 1 ({{lessonCount}} lessons), {{songCount}}\u00a0songs, {{gameCount}}\u00a0games, {{stickerCount}}\u00a0stickers.',
  landOrder:
    'Each land opens when your child finishes the one before. Every song is open now.',
  landOrderAdvice:
    'Land 2 opens only after land 1, so it is best to start when your child is nearly there.',
  offers: 'Plans',
  products: {
    monthly: {
      name: 'Monthly',
      period: 'a month',
      buy: 'Subscribe for {{price}} a month',
      active: 'Your monthly plan is active',
    },
    yearly: {
      name: 'Yearly',
      period: 'a year',
      buy: 'Subscribe for {{price}} a year',
      active: 'Your yearly plan is active',
    },
    lifetime: {
      name: 'Lifetime',
      period: 'once',
      buy: 'Buy for {{price}}',
      active: 'Your lifetime plan is active',
    },
  },
  trial: '{{days}} days free',
  startTrial: 'Try free, then {{price}}',
  terms: {
    trial: '{{days}} days free, then {{price}}.',
    noTrial: 'You pay {{price}}.',
    renewal:
      'Renews automatically until you cancel in your store account’s subscriptions, at least 24 hours before the next charge.',
    replacement: 'It replaces your current subscription.',
    lifetime:
      'One payment of {{price}} for every child in the family. It never renews.',
  },
  lifetimeWarning:
    'Lifetime does not stop your subscription. Cancel it, or you will pay for both.',
  noOffers: 'The store has no other plan for this account.',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  change: 'Change plan',
  query: {
    loading: {
      title: 'Getting prices',
      text: 'They come from the store, in your own currency.',
    },
    timeout: {
      title: 'The store is taking too long',
      text: 'Check your connection and try again.',
    },
    offline: {
      title: 'No connection',
      text: 'Connect to the internet to see prices. Lessons work offline.',
    },
    refused: {
      title: 'The store is not available',
      text: 'Check that you are signed in to the store and that purchases are allowed on this device.',
    },
  },
  waiting: 'Waiting for the store to confirm…',
  outcomes: {
    purchased: 'Thank you! The plan is open for all your children.',
    restored: 'Your plan is restored. Progress stays on each device.',
    pending:
      'Waiting for approval or payment. The plan opens by itself once the store confirms.',
    nothingToRestore:
      'No plan to restore. Check that you are signed in to the store account that bought it.',
    cancelled: 'Cancelled. You have not been charged.',
    offline: 'The store could not be reached. Go online and try again.',
    refused:
      'The store refused. Check your payment method and purchase limits, then try again.',
  },
  active: {
    lifetime: 'Every land, song and sticker, with no renewals.',
    renews: 'It renews automatically unless you cancel.',
    renewsOn: 'It renews on {{date}}, or ends then if cancelled.',
    cancelSubscription:
      'If your subscription is still running, cancel it so that you don’t pay twice.',
    offline_one:
      'The store could not be reached. Go online within {{count}} day to keep the plan open.',
    offline_other:
      'The store could not be reached. Go online within {{count}} days to keep the plan open.',
  },
  locked: {
    lapsed: 'Your plan has ended. Progress and stickers are kept.',
    unverified:
      'The store has not confirmed your plan for {{days}} days. Go online to open it again.',
  },
};
