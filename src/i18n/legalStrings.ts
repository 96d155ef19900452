export interface LegalDocument {
  title: string;
  sections: readonly { heading: string; body: string }[];
}

export const legalStrings = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your study data stays on this phone',
        body: 'Storey keeps your subjects, sessions and settings in its own storage on this phone. It has no accounts, server, adverts, analytics or crash reporting, so we never see any of it.',
      },
      {
        heading: 'Leaving the app',
        body: 'Storey notes when it goes to the background and whether the screen was locked, so that a lock does not cost you a block. It cannot see which other apps you use.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play handles payment under its own privacy policy. Storey asks the store only for prices and whether you have Pro, and never sees your payment details.',
      },
      {
        heading: 'Notifications',
        body: 'The notifications for the end of a session or a break are scheduled on this phone. They do not name your subject.',
      },
      {
        heading: 'Sharing and export',
        body: 'An image or an export file leaves Storey only when you send it somewhere. The export file is not encrypted, so anyone who has it can read it.',
      },
      {
        heading: 'Backups',
        body: 'On Android, Storey opts out of cloud backup. On an iPhone, a backup of the whole device includes Storey’s data; whether you make one is your choice. A direct transfer to a new phone may copy it too.',
      },
      {
        heading: 'Deleting your data',
        body: 'Delete all data, in Settings, erases it from this phone, and so does removing the app. Copies that you have shared or backed up stay where you put them.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Using Storey',
        body: 'Storey is licensed to you for use on your own devices, under these terms and the standard terms of the store that you got it from. Studying and building are free. Your data and the images that you export are yours.',
      },
      {
        heading: 'Storey Pro',
        body: 'Pro is an optional weekly, monthly or yearly subscription. It unlocks five materials, custom session lengths, unlimited subjects, your full history and high-resolution sharing. You see the price in your currency before you confirm.',
      },
      {
        heading: 'Payment and renewal',
        body: 'Your store account is charged when you confirm. The subscription renews automatically for the same period unless you cancel at least 24 hours before the current period ends.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel at any time in your store account, or through Manage subscription in Storey. Pro lasts until the end of the period that you have paid for. Removing the app does not cancel it. The store handles refunds under its own policy.',
      },
      {
        heading: 'When Pro ends',
        body: 'Nothing is deleted. Built blocks keep their material, subjects after the first three become read-only, and older months are hidden until you subscribe again. You can always export all of your data.',
      },
      {
        heading: 'Keeping your data',
        body: 'Your data exists only on your phone, so we cannot recover it if the phone is lost or the app is removed. Use Export data to keep a copy.',
      },
      {
        heading: 'Your rights',
        body: 'Storey is provided as it is, as far as the law allows. Nothing in these terms limits your rights as a consumer. To reach us, use the support link on Storey’s store page.',
      },
    ],
  },
} satisfies Record<string, LegalDocument>;
